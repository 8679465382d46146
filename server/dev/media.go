// The media prerequisites and the demo data of the dev server.

package main

import (
	"context"

	"ensigo/server/dev/standin"
	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/app"
)

func checkMediaPrerequisites(ctx context.Context) error {
	return ffmpeg.CheckInstallation(ctx)
}

// loadDemoData runs beside the API and the worker.
func loadDemoData(context.Context, *app.App, *standin.Set) error {
	return nil
}
