// The media prerequisites and the demo data of the dev server.

package main

import (
	"context"
	"log/slog"

	"ensigo/server/dev/demo"
	"ensigo/server/dev/standin"
	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/app"
)

func checkMediaPrerequisites(ctx context.Context) error {
	return ffmpeg.CheckInstallation(ctx)
}

// loadDemoData runs beside the API and the worker, which stay useful if it fails.
func loadDemoData(ctx context.Context, live *app.App, _ *standin.Set) error {
	if err := demo.Load(ctx, live); err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, "demo data is incomplete; -reset loads it into an empty database", "error", err)
	}
	return nil
}
