// Package apitest runs the real API for one test, with its own database, media directory, Redis
// namespace, fake clock and stand-ins. Every response is validated against the contract.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/dev/standin"
	"ensigo/server/internal/app"
	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/logging"
	"ensigo/server/internal/task/tasktest"
)

// StartTime is where the fake clock starts: a Monday, at 09:00 in Kampala.
var StartTime = time.Date(2026, time.March, 2, 6, 0, 0, 0, time.UTC)

// A failed test shows the server's warnings and errors, without a line per request.
var configureLogging = sync.OnceFunc(func() { logging.SetDefault(logging.NewTextLogger(os.Stderr, slog.LevelWarn)) })

// Server is a running API. Background tasks run only when the test asks.
type Server struct {
	*app.App
	T              testing.TB
	URL            string
	Clock          *clockwork.FakeClock
	StandIns       *standin.Set
	Queue          *tasktest.Queue
	MediaDirectory string

	statements *statementCounter
	phoneCount atomic.Int64
}

// Settings overrides environment variables, by name.
type Settings map[string]string

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB, overrides ...Settings) *Server {
	t.Helper()
	configureLogging()
	listener := openListener(t)
	s := &Server{
		T:              t,
		URL:            "http://" + listener.Addr().String(),
		Clock:          clockwork.NewFakeClockAt(StartTime),
		Queue:          &tasktest.Queue{},
		MediaDirectory: t.TempDir(),
	}

	environment := Settings{"DATABASE_URL": databasetest.LeaseDatabase(t), "REDIS_NAMESPACE": "ensigo-test-" + uuid.NewString()}
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	settings, err := standin.LoadConfig(s.URL, environment)
	require.NoError(t, err)
	db := databasetest.Connect(t, settings.DatabaseURL, s.Clock)
	s.statements = countStatements(db)
	redisClient, err := app.NewRedisClient(settings.RedisURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })

	s.StandIns = standin.New(standin.Options{Config: settings, Clock: s.Clock, MediaDirectory: s.MediaDirectory})
	s.App = app.New(app.Dependencies{
		Config: settings, Clock: s.Clock, DB: db, Redis: redisClient, Enqueuer: s.Queue, Gateways: s.StandIns.Gateways,
	})
	handler, err := s.NewAPIHandler()
	require.NoError(t, err)
	s.StandIns.Routes.Handle("/", handler)
	runUntilCleanup(t, s.NewAPILoop(listener, s.StandIns.Routes))
	return s
}

// StartReplica starts a second API on the same database, Redis namespace and stand-ins, and returns its URL.
func (s *Server) StartReplica() string {
	s.T.Helper()
	listener, replica := openListener(s.T), app.New(s.Dependencies)
	handler, err := replica.NewAPIHandler()
	require.NoError(s.T, err)
	runUntilCleanup(s.T, replica.NewAPILoop(listener, handler))
	return "http://" + listener.Addr().String()
}

func openListener(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func runUntilCleanup(t testing.TB, loop app.Loop) {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- loop(ctx) }()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})
}
