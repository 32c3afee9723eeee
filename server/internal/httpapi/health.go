package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func reportLiveness(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

func (h *Handlers) reportReadiness(c *gin.Context) {
	if err := h.CheckReadiness(c.Request.Context()); err != nil {
		_ = c.AbortWithError(http.StatusServiceUnavailable, err)
		return
	}
	c.Status(http.StatusNoContent)
}
