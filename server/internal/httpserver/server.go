// Package httpserver holds what the HTTP APIs share: the engine, problem responses, validation
// against an OpenAPI document and graceful shutdown.
package httpserver

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sila/server/internal/problem"
)

const shutdownTimeout = 20 * time.Second

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewEngine returns an engine that logs requests and answers every error with a problem.
func NewEngine(trustedProxies []string) (*gin.Engine, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(logRequest, measureRequest, gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		WriteProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	}))
	engine.NoRoute(func(c *gin.Context) { WriteProblem(c, problem.ErrNotFound) })
	return engine, nil
}

// LimitBodySize makes reading a body fail with 413 beyond maxBytes.
func LimitBodySize(maxBytes int64) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	}
}

// StrictHandler is the handler type of oapi-codegen's strict servers.
type StrictHandler = func(c *gin.Context, request any) (any, error)

// CopyContext is a strict middleware. Gin reuses a context after the response, while pgx and
// net/http may still read it, so handlers get a copy.
func CopyContext(next StrictHandler, _ string) StrictHandler {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

// Serve answers requests until ctx is cancelled, and then waits for those in flight.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       time.Minute,
		WriteTimeout:      2 * time.Minute,
		IdleTimeout:       2 * time.Minute,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}

// logRequest logs the route pattern, never the URL, whose query may hold a phone number.
func logRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("requestId", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
	}
	if err := c.Errors.Last(); err != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	slog.LogAttrs(c, level, "request", attributes...)
}
