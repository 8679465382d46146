// Pagination of the common list that is ordered by a timestamp, with the ID as tiebreaker.

package pagination

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// TimeKey is the sort key of a list ordered by a timestamp.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// TimeOrder names the sort columns. They are written into SQL, so they must be constants.
type TimeOrder struct {
	TimeColumn string
	IDColumn   string
	Descending bool
}

// FindByTime adds the cursor condition, ORDER BY and LIMIT to query, and runs it.
func FindByTime[T any](query *gorm.DB, request Request, order TimeOrder, getKey func(T) TimeKey) (Page[T], error) {
	key, found, err := DecodeCursor[TimeKey](request)
	if err != nil {
		return Page[T]{}, err
	}
	operator, direction := ">", "ASC"
	if order.Descending {
		operator, direction = "<", "DESC"
	}
	if found {
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", order.TimeColumn, order.IDColumn, operator), key.Time, key.ID)
	}

	var rows []T
	orderBy := fmt.Sprintf("%s %s, %s %s", order.TimeColumn, direction, order.IDColumn, direction)
	if err := query.Order(orderBy).Limit(request.GetQueryLimit()).Find(&rows).Error; err != nil {
		return Page[T]{}, fmt.Errorf("find page: %w", err)
	}
	return NewPage(rows, request, getKey)
}
