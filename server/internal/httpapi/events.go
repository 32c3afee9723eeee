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
	"sila/server/internal/postgres"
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
	token, session, err := h.authenticateSocket(c.Request.Context(), socket)
	if err != nil {
		slog.DebugContext(c, "WebSocket refused", "error", err)
		socket.Close()
		return
	}
	// Returning frees the request's buffers and grown stack, which would double a socket's memory.
	go h.serveSocket(socket, token, session)
}

func (h *Handlers) authenticateSocket(ctx context.Context, socket *websocket.Conn) (token string, session postgres.Session, err error) {
	var credentials struct {
		Token string `json:"token"`
	}
	socket.SetReadLimit(maxSocketReadBytes)
	_ = socket.SetReadDeadline(time.Now().Add(socketTimeout))
	if err := socket.ReadJSON(&credentials); err != nil {
		return "", session, err
	}
	session, err = h.Accounts.AuthenticateToken(ctx, credentials.Token)
	return credentials.Token, session, err
}

// serveSocket runs until the connection breaks, the session ends or the hub closes.
func (h *Handlers) serveSocket(socket *websocket.Conn, token string, session postgres.Session) {
	defer socket.Close()
	ctx, disconnect := context.WithCancel(context.Background())
	defer disconnect()
	changes := h.Hub.Subscribe(ctx, session.UserID, session.ID, disconnect)
	go func() {
		defer disconnect()
		readUntilClosed(socket)
	}()

	pings, sessionChecks := time.Tick(socketPingInterval), time.Tick(sessionCheckInterval)
	err := writeEvent(socket, nil)
	for err == nil {
		select {
		case <-ctx.Done():
			return
		case topics := <-changes:
			err = writeEvent(socket, topics)
		case <-pings:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketTimeout))
		case <-sessionChecks:
			_, err = h.Accounts.AuthenticateToken(ctx, token)
		}
	}
	slog.DebugContext(ctx, "WebSocket closed", "error", err)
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
