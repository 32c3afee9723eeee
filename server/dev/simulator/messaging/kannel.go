package messaging

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"sila/server/dev/simulator"
)

// Kannel simulates the sendsms interface.
type Kannel struct {
	simulator.ModeSwitch
	Inbox *Inbox
}

// ReceiveSMS handles GET /cgi-bin/sendsms.
func (k *Kannel) ReceiveSMS(c *gin.Context) {
	k.WaitIfDelayed(c.Request.Context())
	switch k.GetMode() {
	case simulator.Outage:
		c.String(http.StatusServiceUnavailable, "Temporal failure, try again later.")
	case simulator.Refusal:
		c.String(http.StatusForbidden, "Authorization failed for sendsms")
	default:
		k.Inbox.addMessage(Message{Recipient: strings.TrimPrefix(c.Query("to"), "+962"), Text: c.Query("text")})
		c.String(http.StatusAccepted, "0: Accepted for delivery")
	}
}
