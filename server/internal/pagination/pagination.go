// Package pagination implements keyset pagination: a cursor encodes the sort key of a page's last row.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"ensigo/server/internal/apperror"
)

// Page sizes. A larger requested size is clamped to MaxLimit.
const (
	DefaultLimit = 20
	MaxLimit     = 50
)

// ErrInvalidCursor reports a cursor that this list did not issue.
var ErrInvalidCursor = apperror.New(apperror.KindMalformed, "invalid_cursor", "cursor must be a nextCursor of this list")

// Request selects a page. Its zero value selects the first page of DefaultLimit rows.
type Request struct {
	Cursor string
	Limit  int
}

// Page is part of a list. Items is never nil, and NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// NewRequest builds a Request from optional query parameters.
func NewRequest(cursor *string, limit *int) Request {
	var request Request
	if cursor != nil {
		request.Cursor = *cursor
	}
	if limit != nil {
		request.Limit = *limit
	}
	return request
}

// GetPageSize returns the clamped number of items in a full page.
func (r Request) GetPageSize() int {
	if r.Limit < 1 {
		return DefaultLimit
	}
	return min(r.Limit, MaxLimit)
}

// GetQueryLimit returns the SQL LIMIT: one extra row shows whether another page follows.
func (r Request) GetQueryLimit() int {
	return r.GetPageSize() + 1
}

// DecodeCursor returns the sort key in request.Cursor. found is false for the first page.
func DecodeCursor[Key any](request Request) (key Key, found bool, err error) {
	if request.Cursor == "" {
		return key, false, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(request.Cursor)
	// PostgreSQL rejects NUL in text, and JSON can spell it only with this escape.
	if err != nil || bytes.Contains(encoded, []byte(`\u0000`)) {
		return key, false, ErrInvalidCursor
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.DisallowUnknownFields()
	if decoder.Decode(&key) != nil {
		return key, false, ErrInvalidCursor
	}
	return key, true, nil
}

// NewPage builds a page from rows that were queried with request.GetQueryLimit().
func NewPage[T, Key any](rows []T, request Request, getKey func(T) Key) (Page[T], error) {
	pageSize := request.GetPageSize()
	if len(rows) <= pageSize {
		return Page[T]{Items: append([]T{}, rows...)}, nil
	}
	encoded, err := json.Marshal(getKey(rows[pageSize-1]))
	if err != nil {
		return Page[T]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[T]{Items: rows[:pageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(encoded))}, nil
}
