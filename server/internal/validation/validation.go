// Package validation checks the records that the operator sends. A violation names its record and
// field, so the operator API can point to a JSON property and the importer to a row and column.
package validation

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"sila/server/internal/problem"
)

// MaxViolations bounds the length of an error message.
const MaxViolations = 20

var codePattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9_.-]{0,63}$`)

// Violation is one invalid field of one record.
type Violation struct {
	Index  int    // The position of the record in its batch.
	Field  string // The property name in the operator API.
	Reason string
}

// Error lists the violations of a batch.
type Error struct {
	Violations []Violation
}

// NewError returns the error of a single violation.
func NewError(index int, field, reason string) *Error {
	return &Error{Violations: []Violation{{Index: index, Field: field, Reason: reason}}}
}

func (e *Error) Error() string {
	messages := make([]string, len(e.Violations))
	for index, violation := range e.Violations {
		messages[index] = fmt.Sprintf("/%d/%s: %s", violation.Index, violation.Field, violation.Reason)
	}
	return strings.Join(messages, "; ")
}

// Unwrap makes the error a refusal whose cause lists the violations.
func (e *Error) Unwrap() error {
	return problem.New(problem.Invalid, "invalid_record").WithCause(e.Error())
}

// Checker collects the violations of a batch.
type Checker struct {
	index      int
	violations []Violation
	usedKeys   map[[2]string]bool
}

// CheckRecords calls check for each record and returns an *Error if any is invalid.
func CheckRecords[Record any](records []Record, check func(*Checker, Record)) error {
	checker := Checker{usedKeys: map[[2]string]bool{}}
	for index, record := range records {
		checker.index = index
		check(&checker, record)
	}
	if len(checker.violations) > 0 {
		return &Error{Violations: checker.violations}
	}
	return nil
}

// Require records a violation unless isValid.
func (c *Checker) Require(isValid bool, field, reason string) {
	if !isValid && len(c.violations) < MaxViolations {
		c.violations = append(c.violations, Violation{Index: c.index, Field: field, Reason: reason})
	}
}

// RequireText rejects a blank value.
func (c *Checker) RequireText(field, value string) {
	c.Require(strings.TrimSpace(value) != "", field, "must not be empty")
}

// RequireTranslations rejects a blank value in the fields prefix+"En" and prefix+"Ar".
func (c *Checker) RequireTranslations(prefix, english, arabic string) {
	c.RequireText(prefix+"En", english)
	c.RequireText(prefix+"Ar", arabic)
}

// RequireCode rejects a value that cannot serve as an identifier in a URL.
func (c *Checker) RequireCode(field, value string) {
	c.Require(codePattern.MatchString(value), field, `must be 1 to 64 Latin letters, digits, "_", "." or "-", starting with a letter or digit`)
}

// RequireUnique rejects a key that an earlier record of the batch has in the same field.
func (c *Checker) RequireUnique(field, key string) {
	c.Require(!c.usedKeys[[2]string{field, key}], field, "occurs more than once")
	c.usedKeys[[2]string{field, key}] = true
}

// RequireKey rejects a value that is not a code or not unique.
func (c *Checker) RequireKey(field, value string) {
	c.RequireCode(field, value)
	c.RequireUnique(field, value)
}

// RequireNonNegative rejects a value below zero.
func (c *Checker) RequireNonNegative(field string, value int64) {
	c.Require(value >= 0, field, "must not be negative")
}

// RequireRange rejects a value outside minimum and maximum, which are both allowed.
func RequireRange[Number int | int32 | int64 | float64](c *Checker, field string, value, minimum, maximum Number) {
	if value < minimum || value > maximum {
		c.Require(false, field, fmt.Sprintf("must be from %v to %v", minimum, maximum))
	}
}

// RequireOneOf rejects a value that is not in allowed.
func RequireOneOf[Value ~string](c *Checker, field string, value Value, allowed ...Value) {
	if !slices.Contains(allowed, value) {
		c.Require(false, field, fmt.Sprintf("must be one of %v", allowed))
	}
}
