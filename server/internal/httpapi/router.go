// Package httpapi serves api/openapi.yaml. A handler parses its request, calls one service method
// and maps the result.
package httpapi

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sila/server/api"
	"sila/server/internal/account"
	"sila/server/internal/catalog"
	"sila/server/internal/config"
	"sila/server/internal/events"
	"sila/server/internal/gift"
	"sila/server/internal/history"
	"sila/server/internal/home"
	"sila/server/internal/httpserver"
	"sila/server/internal/invoice"
	"sila/server/internal/line"
	"sila/server/internal/lineservice"
	"sila/server/internal/notification"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/provisioning"
	"sila/server/internal/shortcut"
	"sila/server/internal/usage"
)

const (
	maxBodyBytes = 64 << 10
	sessionKey   = "session"
)

// Services are the application services behind the handlers.
type Services struct {
	Accounts      *account.Service
	Catalog       *catalog.Service
	Gifts         *gift.Service
	History       *history.Service
	Home          *home.Service
	Invoices      *invoice.Service
	Lines         *line.Service
	LineServices  *lineservice.Service
	Notifications *notification.Service
	Orders        *provisioning.Service
	Payments      *payment.Service
	Shortcuts     *shortcut.Service
	Usage         *usage.Service
}

// Handlers implements api.StrictServerInterface, one file per resource.
type Handlers struct {
	Services
	Settings       config.Config
	Now            func() time.Time
	Hub            *events.Hub
	CheckReadiness func(ctx context.Context) error

	catalogDocuments sync.Map // A catalogDocument by route.
}

// The document is parsed once, because the tests create a router each.
var loadContract = sync.OnceValues(func() (*httpserver.Contract, error) {
	return httpserver.LoadContract(api.AppDocument)
})

// NewRouter returns the HTTP handler of the app API.
func NewRouter(h *Handlers) (http.Handler, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	engine, err := httpserver.NewEngine(h.Settings.TrustedProxies)
	if err != nil {
		return nil, err
	}
	engine.Use(httpserver.LimitBodySize(maxBodyBytes))
	if len(h.Settings.AllowedOrigins) > 0 {
		engine.Use(allowOrigins(h.Settings.AllowedOrigins))
	}
	engine.Match([]string{http.MethodGet, http.MethodHead}, "/healthz", reportLiveness)
	engine.GET("/readyz", h.reportReadiness)
	engine.GET("/v1/events", h.streamEvents)
	engine.POST("/webhooks/card-gateway", h.receiveChargeCallback)

	server := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{httpserver.CopyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  httpserver.WriteMalformed,
		HandlerErrorFunc:         httpserver.WriteProblem,
		ResponseErrorHandlerFunc: httpserver.WriteProblem,
	})
	routes := engine.Group("", h.authenticateRequest(contract), httpserver.RefuseNULBytes, contract.ValidateRequest)
	api.RegisterHandlersWithOptions(routes, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { httpserver.WriteMalformed(c, err) },
	})
	return engine, nil
}

// authenticateRequest requires a session unless the OpenAPI document makes the operation public.
func (h *Handlers) authenticateRequest(contract *httpserver.Contract) gin.HandlerFunc {
	return func(c *gin.Context) {
		var err error
		if !contract.IsPublic(c) {
			var session postgres.Session
			session, err = h.Accounts.AuthenticateToken(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
			c.Set(sessionKey, session)
		} else if c.Request.Method == http.MethodPost {
			err = h.Accounts.LimitAnonymousRequest(c.Request.Context(), c.ClientIP())
		}
		if err != nil {
			httpserver.WriteProblem(c, err)
		}
	}
}

func allowOrigins(origins []string) gin.HandlerFunc {
	settings := cors.DefaultConfig()
	settings.AllowOrigins = origins
	settings.AddAllowHeaders("Authorization", "Idempotency-Key", "If-None-Match")
	settings.AddExposeHeaders("ETag")
	return cors.New(settings)
}

func getSession(ctx context.Context) postgres.Session {
	return ctx.Value(sessionKey).(postgres.Session)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}
