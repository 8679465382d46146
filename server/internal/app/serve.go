// Runs HTTP servers and other loops, and shuts them down gracefully.

package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"ensigo/server/internal/httpapi"
)

const (
	readHeaderTimeout = 20 * time.Second
	// transferTimeout lets a 512 KiB chunk arrive at 8 kbps.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Loop runs until ctx is cancelled, and then returns nil.
type Loop func(ctx context.Context) error

// RunLoops runs loops concurrently. The first one to fail cancels the others.
func RunLoops(ctx context.Context, loops ...Loop) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, loop := range loops {
		group.Go(func() error { return loop(ctx) })
	}
	return group.Wait()
}

// NewAPIHandler returns the handler of the public API. Call it once per App.
func (a *App) NewAPIHandler() (http.Handler, error) {
	return httpapi.NewHandler(httpapi.Options{
		Services: a.Services, Config: a.Config, Clock: a.Clock, DB: a.DB, Metrics: a.Metrics,
	})
}

// NewAPILoop returns a Loop that serves handler on listener, with the loops that the API depends on.
func (a *App) NewAPILoop(listener net.Listener, handler http.Handler) Loop {
	return func(ctx context.Context) error {
		return RunLoops(ctx, append([]Loop{NewHTTPLoop(listener, handler)}, a.apiLoops...)...)
	}
}

// NewHTTPLoop returns a Loop that serves handler, and lets active requests finish when it is cancelled.
func NewHTTPLoop(listener net.Listener, handler http.Handler) Loop {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout + time.Minute,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	return func(ctx context.Context) error {
		serveError := make(chan error, 1)
		go func() { serveError <- server.Serve(listener) }()
		select {
		case err := <-serveError:
			return err
		case <-ctx.Done():
		}

		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		err := server.Shutdown(shutdownContext)
		if errors.Is(err, context.DeadlineExceeded) {
			slog.WarnContext(ctx, "closing the connections that outlasted the shutdown timeout")
			return server.Close()
		}
		return err
	}
}
