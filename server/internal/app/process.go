// Opens and closes the connections of one server process.

package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"ensigo/server/internal/config"
	"ensigo/server/internal/database"
	"ensigo/server/internal/jobs"
)

const redisDialTimeout = time.Second

// Process is an App that owns its connections and queues its tasks in Redis.
type Process struct {
	*App
	Jobs *jobs.Client
}

// Open connects to PostgreSQL and wires the services. Redis may be down: it is dialled on first use.
func Open(ctx context.Context, settings config.Config, clock clockwork.Clock, gateways Gateways) (*Process, error) {
	redisClient, err := NewRedisClient(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, clock)
	if err != nil {
		return nil, errors.Join(err, redisClient.Close())
	}

	jobClient := jobs.NewClient(redisClient, settings.RedisNamespace)
	application := New(Dependencies{
		Config: settings, Clock: clock, DB: db, Redis: redisClient, Enqueuer: jobClient, Gateways: gateways,
	})
	jobClient.Register(application.Tasks)
	return &Process{App: application, Jobs: jobClient}, nil
}

// NewRedisClient returns a client that fails quickly while Redis is unreachable.
func NewRedisClient(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	options.DialTimeout = redisDialTimeout
	options.DialerRetries = 1
	options.MaxRetries = 1
	return redis.NewClient(options), nil
}

// RunWorker processes background tasks until ctx is cancelled.
func (p *Process) RunWorker(ctx context.Context) error {
	p.Media.RemoveAbandonedWorkDirectories(ctx)
	return p.Jobs.RunWorker(ctx, jobs.WorkerOptions{
		Concurrency:          p.Config.WorkerConcurrency,
		TranscodeConcurrency: p.Config.TranscodeConcurrency,
		Metrics:              p.Metrics,
	})
}

// Close closes the connections.
func (p *Process) Close() error {
	return errors.Join(p.Redis.Close(), database.Close(p.DB))
}
