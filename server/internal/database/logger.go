// Logs slow SQL statements without their bound values, which hold personal data.

package database

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm/logger"
)

const slowStatementThreshold = 500 * time.Millisecond

// GORM's Scan formats statements with a package-level filter instead of the logger's.
func init() {
	logger.RecorderParamsFilter = statementLogger{}.ParamsFilter
}

// statementLogger does not log failed statements: the caller that receives the error does.
type statementLogger struct {
	logger.Interface
}

func newStatementLogger() statementLogger {
	return statementLogger{Interface: logger.Discard}
}

func (statementLogger) Trace(ctx context.Context, start time.Time, describe func() (string, int64), _ error) {
	if elapsed := time.Since(start); elapsed >= slowStatementThreshold {
		statement, rowCount := describe()
		slog.WarnContext(ctx, "slow SQL statement",
			"statement", statement, "rowCount", rowCount, "durationMs", elapsed.Milliseconds())
	}
}

func (statementLogger) ParamsFilter(_ context.Context, statement string, _ ...any) (string, []any) {
	return statement, nil
}
