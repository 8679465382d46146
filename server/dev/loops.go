// The loops that only the dev server runs.

package main

import (
	"context"
	"log/slog"

	"ensigo/server/dev/demo"
	"ensigo/server/dev/fake"
	"ensigo/server/internal/app"
)

func newCallbackLoop(gateway *fake.MomoGateway) app.Loop {
	return func(ctx context.Context) error {
		gateway.Run(ctx)
		return nil
	}
}

// newDemoLoop only logs a failure, since the API and the worker are useful without the demo data.
func newDemoLoop(application *app.App) app.Loop {
	return func(ctx context.Context) error {
		if err := demo.Load(ctx, application); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "demo data is incomplete; -reset loads it into an empty database", "error", err)
		}
		return nil
	}
}
