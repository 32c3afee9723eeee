package httpserver

import (
	"time"

	"github.com/gin-gonic/gin"

	"sila/server/internal/metrics"
)

// measureRequest skips an unknown route, whose method is unbounded as a label, and a WebSocket,
// whose duration is not latency.
func measureRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	if c.FullPath() != "" && !c.IsWebsocket() {
		metrics.ObserveRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), time.Since(startedAt))
	}
}
