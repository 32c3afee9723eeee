// Package webhook simulates the operator's endpoint for transaction and notification events.
package webhook

import (
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"sila/server/dev/simulator"
	"sila/server/internal/operatorwebhook"
	"sila/server/internal/secret"
)

const maxStoredEventCount = 1000

// Receiver verifies each event's signature and keeps the latest events, repeated ones included.
type Receiver struct {
	simulator.ModeSwitch
	Secret secret.Key
	Now    func() time.Time

	mutex  sync.Mutex
	events []operatorwebhook.Event
}

// RegisterRoutes adds the endpoint to routes. A GET request lists the received events.
func (r *Receiver) RegisterRoutes(routes *gin.RouterGroup) {
	routes.POST("", r.receiveEvent)
	routes.GET("", func(c *gin.Context) { c.IndentedJSON(http.StatusOK, r.ListEvents(c.Query("type"))) })
}

// ListEvents returns the events of eventType, or all of them when it is empty, oldest first.
func (r *Receiver) ListEvents(eventType string) []operatorwebhook.Event {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return lo.Filter(r.events, func(event operatorwebhook.Event, _ int) bool {
		return eventType == "" || event.Type == eventType
	})
}

func (r *Receiver) receiveEvent(c *gin.Context) {
	r.WaitIfDelayed(c.Request.Context())
	var event operatorwebhook.Event
	body, err := c.GetRawData()
	switch {
	case r.GetMode() == simulator.Outage:
		c.Status(http.StatusServiceUnavailable)
	case r.GetMode() == simulator.Refusal, !r.Secret.VerifySignature(c.GetHeader(secret.SignatureHeader), body, r.Now()):
		c.Status(http.StatusUnauthorized)
	case err != nil, json.Unmarshal(body, &event) != nil:
		c.Status(http.StatusBadRequest)
	default:
		r.storeEvent(event)
		c.Status(http.StatusNoContent)
	}
}

func (r *Receiver) storeEvent(event operatorwebhook.Event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.events = append(r.events, event)
	if len(r.events) > maxStoredEventCount {
		r.events = r.events[1:]
	}
}
