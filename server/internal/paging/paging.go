// Package paging implements keyset pages on (created_at, id), newest first.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/problem"
)

const defaultLimit = 30

// Cursor is the key of a row.
type Cursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// Request asks for the rows before a cursor. Its query must fetch Limit+1 rows.
type Request struct {
	Before Cursor
	Limit  int32
}

// ClampCursor excludes the rows from endTime on. An index scan starts at the cursor, so with only a
// separate condition on the time it would skip over every later row.
func (request *Request) ClampCursor(endTime time.Time) {
	if request.Before.CreatedAt.After(endTime) {
		request.Before = Cursor{CreatedAt: endTime}
	}
}

// Page is one page of a list.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// ParseRequest reads the optional cursor and limit parameters of a list operation.
func ParseRequest(cursor *string, limit *int) (Request, error) {
	request := Request{
		Before: Cursor{CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)},
		Limit:  int32(lo.FromPtrOr(limit, defaultLimit)),
	}
	if cursor == nil {
		return request, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(decoded, &request.Before) != nil {
		return request, problem.NewMalformed("cursor is not a nextCursor value")
	}
	return request, nil
}

// NewPage trims the extra row, whose presence shows that another page follows.
func NewPage[Item any](request Request, items []Item, getCursor func(Item) Cursor) Page[Item] {
	if len(items) <= int(request.Limit) {
		return Page[Item]{Items: items}
	}
	encoded := lo.Must(json.Marshal(getCursor(items[request.Limit-1])))
	return Page[Item]{Items: items[:request.Limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(encoded))}
}
