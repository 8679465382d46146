// Command dev runs the API and the worker in one process, with a stand-in for every external system.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"ensigo/server/dev/standin"
	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
	"ensigo/server/internal/database"
	"ensigo/server/internal/logging"
)

type flags struct {
	shouldSeed, shouldReset, isTemporary bool
}

func main() {
	var options flags
	flag.BoolVar(&options.shouldSeed, "seed", true, "load the demo data, unless it is already loaded")
	flag.BoolVar(&options.shouldReset, "reset", false, "drop the database first")
	flag.BoolVar(&options.isTemporary, "temporary", false, "drop the database and the queues on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, options)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, options flags) (err error) {
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("HTTP_ADDRESS"), "127.0.0.1:8080"))
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	settings, err := loadConfig(listener.Addr())
	if err != nil {
		return err
	}
	logging.SetDefault(logging.NewTextLogger(os.Stderr, settings.LogLevel))
	if err := prepareServices(ctx, settings, options.shouldReset); err != nil {
		return err
	}
	if options.isTemporary {
		defer func() { err = errors.Join(err, deleteData(context.WithoutCancel(ctx), settings)) }()
	}

	clock := newOffsetClock()
	standIns := standin.New(standin.Options{
		Config: settings, Clock: clock, MediaDirectory: cmp.Or(os.Getenv("MEDIA_DIRECTORY"), ".data/media"),
	})
	process, err := app.Open(ctx, settings, clock, standIns.Gateways)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, process.Close()) }()
	if err := database.Migrate(ctx, process.DB); err != nil {
		return err
	}
	handler, err := newHandler(process, standIns, clock)
	if err != nil {
		return err
	}

	loops := []app.Loop{process.NewAPILoop(listener, handler), process.RunWorker, newCallbackLoop(standIns.Momo)}
	if options.shouldSeed {
		loops = append(loops, newDemoLoop(process.App))
	}
	slog.InfoContext(ctx, "dev server is listening", "url", settings.PublicURL)
	return app.RunLoops(ctx, loops...)
}

// loadConfig derives the Redis namespace from the port, so that two dev servers share no queue.
func loadConfig(address net.Addr) (config.Config, error) {
	_, port, err := net.SplitHostPort(address.String())
	if err != nil {
		return config.Config{}, err
	}
	overrides := env.ToMap(os.Environ())
	overrides["REDIS_NAMESPACE"] = cmp.Or(overrides["REDIS_NAMESPACE"], "ensigo-dev-"+port)
	return standin.LoadConfig("http://127.0.0.1:"+port, overrides)
}
