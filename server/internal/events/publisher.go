// Package events tells connected apps which resources changed. Delivery is best effort: the app
// stays correct without it.
package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"

	"sila/server/internal/postgres"
)

const (
	redisChannel   = "sila:events"
	publishTimeout = 2 * time.Second
)

// Topic names a group of resources that the app caches.
type Topic string

// The topics, as listed by EventTopic in the OpenAPI document.
const (
	Lines         Topic = "lines"
	Transactions  Topic = "transactions"
	Invoices      Topic = "invoices"
	Cards         Topic = "cards"
	Gifts         Topic = "gifts"
	Notifications Topic = "notifications"
)

type message struct {
	UserID          uuid.UUID   `json:"userId"`
	Topics          []Topic     `json:"topics,omitempty"`
	EndedSessionIDs []uuid.UUID `json:"endedSessionIds,omitempty"`
}

// Publisher sends events to the Hub of every replica through Redis pub/sub.
type Publisher struct {
	Redis *redis.Client
}

// PublishChange announces topics to the user's devices once tx has committed.
func (p *Publisher) PublishChange(tx *postgres.Tx, userID uuid.UUID, topics ...Topic) {
	tx.AfterCommit(func() { go p.sendMessage(message{UserID: userID, Topics: topics}) })
}

// PublishSessionEnd closes the WebSockets of sessionIDs once tx has committed.
func (p *Publisher) PublishSessionEnd(tx *postgres.Tx, userID uuid.UUID, sessionIDs ...uuid.UUID) {
	tx.AfterCommit(func() { go p.sendMessage(message{UserID: userID, EndedSessionIDs: sessionIDs}) })
}

// sendMessage runs apart from the request, so that a Redis outage delays no response.
func (p *Publisher) sendMessage(event message) {
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	if err := p.Redis.Publish(ctx, redisChannel, lo.Must(json.Marshal(event))).Err(); err != nil {
		slog.Warn("publish event", "userId", event.UserID, "error", err)
	}
}
