// The commands that a deployment runs: migrate, serve and run-worker.

package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"

	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
	"ensigo/server/internal/database"
)

func listProcessCommands() []command {
	return []command{
		{name: "migrate", summary: "Apply the pending database migrations", run: migrateDatabase},
		{name: "serve", summary: "Serve the API", run: withProcess(serveAPI)},
		{name: "run-worker", summary: "Run background tasks", run: withProcess(runWorker)},
	}
}

func migrateDatabase(ctx context.Context, _ []string) error {
	settings, err := config.Parse[config.Database](nil)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

func serveAPI(ctx context.Context, process *app.Process, _ []string) error {
	handler, err := process.NewAPIHandler()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", process.Config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	slog.InfoContext(ctx, "serving the API", "address", listener.Addr().String())
	return runMonitored(ctx, process, process.NewAPILoop(listener, handler))
}

func runWorker(ctx context.Context, process *app.Process, _ []string) error {
	if err := checkTranscoder(ctx, process.Config); err != nil {
		return err
	}
	process.RegisterStateMetrics()
	slog.InfoContext(ctx, "running the worker")
	return runMonitored(ctx, process, process.RunWorker)
}

// runMonitored runs loop beside the private listener for metrics and health checks.
func runMonitored(ctx context.Context, process *app.Process, loop app.Loop) error {
	listener, err := net.Listen("tcp", process.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	handler, err := process.NewMonitoringHandler()
	if err != nil {
		return err
	}
	return app.RunLoops(ctx, loop, app.NewHTTPLoop(listener, handler))
}
