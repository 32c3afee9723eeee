package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"sila/server/internal/httpserver"
	"sila/server/internal/outbox"
	"sila/server/internal/secret"
)

func (h *Handlers) receiveChargeCallback(c *gin.Context) {
	body, err := c.GetRawData()
	if err != nil {
		httpserver.WriteMalformed(c, err)
		return
	}
	if !h.Settings.CardGateway.WebhookSecret.VerifySignature(c.GetHeader(secret.SignatureHeader), body, h.Now()) {
		c.Status(http.StatusUnauthorized)
		return
	}
	var callback struct {
		Reference string `json:"reference"`
	}
	if err := json.Unmarshal(body, &callback); err != nil {
		httpserver.WriteMalformed(c, err)
		return
	}
	if err := h.Payments.HandleChargeCallback(c.Request.Context(), callback.Reference); err != nil && !errors.Is(err, outbox.ErrPending) {
		httpserver.WriteProblem(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
