// Package storage simulates an S3 bucket with gofakes3, on files that survive a restart.
package storage

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"sila/server/dev/simulator"
)

// Bucket is the only bucket.
const Bucket = "sila-documents"

// Simulator answers path-style S3 requests.
type Simulator struct {
	simulator.ModeSwitch
	handler http.Handler
}

// OpenSimulator keeps the objects in directory, which may not exist yet.
func OpenSimulator(directory string) (*Simulator, error) {
	files, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open object directory %s: %w", directory, err)
	}
	backend, err := s3afero.SingleBucket(Bucket, files, nil)
	if err != nil {
		return nil, fmt.Errorf("open bucket %s: %w", Bucket, err)
	}
	return &Simulator{handler: gofakes3.New(backend).Server()}, nil
}

// RegisterRoutes adds the bucket's objects to routes.
func (s *Simulator) RegisterRoutes(routes gin.IRoutes) {
	routes.Any("/"+Bucket+"/*key", func(c *gin.Context) {
		s.WaitIfDelayed(c.Request.Context())
		switch s.GetMode() {
		case simulator.Outage:
			c.Status(http.StatusServiceUnavailable)
		case simulator.Refusal:
			c.Status(http.StatusForbidden)
		default:
			s.handler.ServeHTTP(c.Writer, c.Request)
		}
	})
}
