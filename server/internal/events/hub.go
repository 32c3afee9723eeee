package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const listenerBufferSize = 16

type listener struct {
	sessionID  uuid.UUID
	changes    chan []Topic
	disconnect func()
}

// Hub distributes published events to the connections of this replica.
type Hub struct {
	pubSub          *redis.PubSub
	mutex           sync.Mutex
	listenersByUser map[uuid.UUID][]*listener
}

// StartHub subscribes to the event channel. The subscription reconnects after a Redis outage.
func StartHub(ctx context.Context, client *redis.Client) *Hub {
	hub := &Hub{
		pubSub:          client.Subscribe(ctx, redisChannel),
		listenersByUser: map[uuid.UUID][]*listener{},
	}
	go func() {
		for redisMessage := range hub.pubSub.Channel() {
			hub.deliverMessage(redisMessage.Payload)
		}
	}()
	return hub
}

// Subscribe returns the user's changes until ctx ends. The hub calls disconnect when the session
// ends, the reader falls behind or the hub closes.
func (h *Hub) Subscribe(ctx context.Context, userID, sessionID uuid.UUID, disconnect func()) <-chan []Topic {
	added := &listener{sessionID: sessionID, changes: make(chan []Topic, listenerBufferSize), disconnect: disconnect}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.listenersByUser[userID] = append(h.listenersByUser[userID], added)
	context.AfterFunc(ctx, func() { h.removeListener(userID, added) })
	return added.changes
}

// Close disconnects every listener.
func (h *Hub) Close() error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, listeners := range h.listenersByUser {
		for _, listener := range listeners {
			listener.disconnect()
		}
	}
	return h.pubSub.Close()
}

func (h *Hub) removeListener(userID uuid.UUID, removed *listener) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.listenersByUser[userID] = slices.DeleteFunc(h.listenersByUser[userID], func(candidate *listener) bool {
		return candidate == removed
	})
	if len(h.listenersByUser[userID]) == 0 {
		delete(h.listenersByUser, userID)
	}
}

func (h *Hub) deliverMessage(payload string) {
	var event message
	if err := json.Unmarshal([]byte(payload), &event); err != nil {
		slog.Warn("decode event", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, listener := range h.listenersByUser[event.UserID] {
		isBufferFull := len(listener.changes) == cap(listener.changes)
		if isBufferFull || slices.Contains(event.EndedSessionIDs, listener.sessionID) {
			listener.disconnect()
		} else if len(event.Topics) > 0 {
			listener.changes <- event.Topics
		}
	}
}
