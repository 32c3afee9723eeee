package httpserver

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/internal/i18n"
	"sila/server/internal/problem"
)

var statusByKind = map[problem.Kind]int{
	problem.Malformed:       http.StatusBadRequest,
	problem.Unauthenticated: http.StatusUnauthorized,
	problem.NotFound:        http.StatusNotFound,
	problem.Conflict:        http.StatusConflict,
	problem.TooLarge:        http.StatusRequestEntityTooLarge,
	problem.Invalid:         http.StatusUnprocessableEntity,
	problem.RateLimited:     http.StatusTooManyRequests,
	problem.Unavailable:     http.StatusServiceUnavailable,
	problem.Internal:        http.StatusInternalServerError,
}

// GetLanguage returns the language that the request of a handler's ctx accepts.
func GetLanguage(ctx context.Context) i18n.Language {
	return i18n.MatchLanguage(ctx.Value(gin.ContextKey).(*gin.Context).GetHeader("Accept-Language"))
}

// WriteProblem ends the request with the RFC 9457 form of err.
func WriteProblem(c *gin.Context, err error) {
	refusal := classifyError(err)
	status := statusByKind[refusal.Kind]
	if status >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
		_ = c.Error(err) // For logRequest.
	}
	body := api.Problem{
		Type:              "about:blank",
		Title:             http.StatusText(status),
		Status:            status,
		Code:              refusal.Code,
		Detail:            i18n.Translate(GetLanguage(c), "problem."+refusal.Code, refusal.Params),
		Cause:             lo.EmptyableToPtr(refusal.Cause),
		AttemptsRemaining: refusal.AttemptsRemaining,
	}
	if seconds := int(math.Ceil(refusal.RetryAfter.Seconds())); seconds > 0 {
		body.RetryAfterSeconds = &seconds
		c.Header("Retry-After", strconv.Itoa(seconds))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, body)
}

// WriteMalformed ends a request that breaks the API contract.
func WriteMalformed(c *gin.Context, err error) {
	WriteProblem(c, errors.Join(problem.NewMalformed(err.Error()), err))
}

func classifyError(err error) *problem.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.New(problem.TooLarge, "body_too_large")
	}
	if refusal, isRefusal := problem.As(err); isRefusal {
		return refusal
	}
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError && pgError.Code == pgerrcode.CharacterNotInRepertoire {
		return problem.NewMalformed("a string contains a NUL byte or invalid UTF-8")
	}
	return problem.New(problem.Internal, "internal_error")
}
