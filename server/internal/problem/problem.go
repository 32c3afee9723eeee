// Package problem defines the coded error that services return to refuse a request.
package problem

import (
	"errors"
	"time"

	"sila/server/internal/i18n"
)

// Kind classifies a refusal. The HTTP layer maps it to a status.
type Kind int

// The kinds of refusal.
const (
	Malformed Kind = iota
	Unauthenticated
	NotFound
	Conflict
	TooLarge
	Invalid
	RateLimited
	Unavailable
	Internal
)

// Error is a refusal. Its subscriber-facing message has the id "problem.CODE".
type Error struct {
	Kind              Kind
	Code              string
	Params            i18n.Params
	Cause             string // Technical detail for the developer of a client.
	RetryAfter        time.Duration
	AttemptsRemaining *int
}

// ErrNotFound also stands for a resource that belongs to another user.
var ErrNotFound = New(NotFound, "not_found")

// New returns a refusal.
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

// NewMalformed returns the refusal of a request that breaks the API contract.
func NewMalformed(cause string) *Error {
	return New(Malformed, "malformed_request").WithCause(cause)
}

// As returns the refusal in err's chain, if there is one.
func As(err error) (*Error, bool) {
	return errors.AsType[*Error](err)
}

func (e Error) Error() string {
	if e.Cause == "" {
		return e.Code
	}
	return e.Code + ": " + e.Cause
}

// WithParams returns a copy with the template values of its message.
func (e Error) WithParams(params i18n.Params) *Error {
	e.Params = params
	return &e
}

// WithCause returns a copy with technical detail.
func (e Error) WithCause(cause string) *Error {
	e.Cause = cause
	return &e
}

// WithRetryAfter returns a copy whose message counts the minutes to wait, rounded up.
func (e Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfter = delay
	return e.WithParams(i18n.Params{"Count": int((delay + time.Minute - 1) / time.Minute)})
}

// WithAttemptsRemaining returns a copy whose message counts the attempts that remain.
func (e Error) WithAttemptsRemaining(attemptCount int) *Error {
	e.AttemptsRemaining = &attemptCount
	return e.WithParams(i18n.Params{"Count": attemptCount})
}
