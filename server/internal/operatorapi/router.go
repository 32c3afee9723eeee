// Package operatorapi serves api/operator.yaml on the private listener.
package operatorapi

import (
	"context"
	"crypto/subtle"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"

	"sila/server/api"
	"sila/server/internal/httpserver"
	"sila/server/internal/invoice"
	"sila/server/internal/line"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/provisioning"
	"sila/server/internal/reporting"
	"sila/server/internal/usage"
)

const maxBodyBytes = 16 << 20

var errKeyInvalid = problem.New(problem.Unauthenticated, "operator_key_invalid")

// Handlers implements StrictServerInterface, one file per resource.
type Handlers struct {
	DB       *postgres.Database
	Invoices *invoice.Service
	Lines    *line.Service
	Orders   *provisioning.Service
	Payments *payment.Service
	Reports  *reporting.Service
	Usage    *usage.Service
	Keys     []string
	Metrics  http.Handler
}

// The document is parsed once, because the tests create a router each.
var loadContract = sync.OnceValues(func() (*httpserver.Contract, error) {
	return httpserver.LoadContract(api.OperatorDocument)
})

// NewRouter returns the HTTP handler of the operator API.
func NewRouter(h *Handlers) (http.Handler, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	engine, err := httpserver.NewEngine(nil)
	if err != nil {
		return nil, err
	}
	engine.Use(httpserver.LimitBodySize(maxBodyBytes), selectEnglish)
	// /metrics needs no key, so that Prometheus holds none that can move money.
	engine.GET("/metrics", gin.WrapH(h.Metrics))

	server := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  httpserver.WriteMalformed,
		HandlerErrorFunc:         httpserver.WriteProblem,
		ResponseErrorHandlerFunc: httpserver.WriteProblem,
	})
	RegisterHandlersWithOptions(engine.Group("", h.authenticateKey, httpserver.RefuseNULBytes, contract.ValidateRequest), server, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { httpserver.WriteMalformed(c, err) },
	})
	return engine, nil
}

func (h *Handlers) authenticateKey(c *gin.Context) {
	token := []byte(strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if !slices.ContainsFunc(h.Keys, func(key string) bool { return subtle.ConstantTimeCompare([]byte(key), token) == 1 }) {
		httpserver.WriteProblem(c, errKeyInvalid)
	}
}

// selectEnglish sets the language of a problem's detail, which engineers read here.
func selectEnglish(c *gin.Context) {
	c.Request.Header.Set("Accept-Language", "en")
}

// saveBatch gives a request the transaction that the importer gives a whole file.
func saveBatch[Item, Record any](ctx context.Context, db *postgres.Database, items []Item, convert func(Item) Record, save func(context.Context, *postgres.Tx, []Record) error) error {
	return db.RunInTransaction(ctx, func(tx *postgres.Tx) error { return save(ctx, tx, httpserver.MapSlice(items, convert)) })
}
