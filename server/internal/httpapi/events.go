package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/internal/events"
)

const (
	socketTimeout      = 10 * time.Second
	socketPingInterval = 45 * time.Second
	maxSocketReadBytes = 2048
	// A revocation normally closes the socket at once. This check covers a lost Redis message.
	sessionCheckInterval = 5 * time.Minute
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferSize: 512,
	// The socket authenticates with a token in its first message, so an origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

func (h *Handlers) streamEvents(c *gin.Context) {
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	defer socket.Close()
	if err := h.serveSocket(c.Request.Context(), socket); err != nil {
		slog.DebugContext(c, "WebSocket closed", "error", err)
	}
}

func (h *Handlers) serveSocket(ctx context.Context, socket *websocket.Conn) error {
	var credentials struct {
		Token string `json:"token"`
	}
	socket.SetReadLimit(maxSocketReadBytes)
	_ = socket.SetReadDeadline(time.Now().Add(socketTimeout))
	if err := socket.ReadJSON(&credentials); err != nil {
		return err
	}
	session, err := h.Accounts.AuthenticateToken(ctx, credentials.Token)
	if err != nil {
		return err
	}

	ctx, disconnect := context.WithCancel(ctx)
	defer disconnect()
	changes := h.Hub.Subscribe(ctx, session.UserID, session.ID, disconnect)
	go func() {
		defer disconnect()
		readUntilClosed(socket)
	}()

	pings, sessionChecks := time.Tick(socketPingInterval), time.Tick(sessionCheckInterval)
	err = writeEvent(socket, nil)
	for err == nil {
		select {
		case <-ctx.Done():
			return nil
		case topics := <-changes:
			err = writeEvent(socket, topics)
		case <-pings:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketTimeout))
		case <-sessionChecks:
			_, err = h.Accounts.AuthenticateToken(ctx, credentials.Token)
		}
	}
	return err
}

func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error {
		return socket.SetReadDeadline(time.Now().Add(socketPingInterval + socketTimeout))
	}
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}

func writeEvent(socket *websocket.Conn, topics []events.Topic) error {
	_ = socket.SetWriteDeadline(time.Now().Add(socketTimeout))
	return socket.WriteJSON(api.Event{
		Topics: lo.Map(topics, func(topic events.Topic, _ int) api.EventTopic { return api.EventTopic(topic) }),
	})
}
