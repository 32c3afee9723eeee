package httpserver

import (
	"bytes"
	"errors"
	"io"
	"strings"

	"github.com/gin-gonic/gin"
)

var errNULByte = errors.New("the URL or a JSON string contains a NUL byte")

// RefuseNULBytes is a middleware that answers 400 to a NUL byte, which PostgreSQL cannot store.
func RefuseNULBytes(c *gin.Context) {
	if err := checkNULBytes(c); err != nil {
		WriteMalformed(c, err)
	}
}

func checkNULBytes(c *gin.Context) error {
	if strings.Contains(c.Request.RequestURI, "%00") {
		return errNULByte
	}
	if c.ContentType() != gin.MIMEJSON {
		return nil
	}
	body, err := c.GetRawData()
	if err != nil {
		return err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	// An escaped backslash does not start an escape sequence.
	for segment := range bytes.SplitSeq(body, []byte(`\\`)) {
		if bytes.Contains(segment, []byte(`\u0000`)) {
			return errNULByte
		}
	}
	return nil
}
