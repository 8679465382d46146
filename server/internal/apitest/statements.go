// Counts the SQL statements that the server runs.

package apitest

import (
	"context"
	"sync/atomic"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// MaxReadStatementCount is the budget of a read endpoint, authentication included.
const MaxReadStatementCount = 5

type statementCounter struct {
	logger.Interface
	count atomic.Int64
}

func countStatements(db *gorm.DB) *statementCounter {
	counter := &statementCounter{Interface: logger.Discard}
	db.Logger = counter
	return counter
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}

// CountStatements returns how many SQL statements ran during action.
func (s *Server) CountStatements(action func()) int {
	before := s.statements.count.Load()
	action()
	return int(s.statements.count.Load() - before)
}
