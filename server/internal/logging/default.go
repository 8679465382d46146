// Installs a logger for the whole process.

package logging

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// SetDefault makes logger the destination of slog's package functions and of go-redis.
func SetDefault(logger *slog.Logger) {
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{})
}

// redisLogger uses the debug level, because each failed call is also reported by its caller.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.DebugContext(ctx, "redis", "detail", fmt.Sprintf(format, arguments...))
}
