// The media prerequisites and the demo data of the dev server.

package main

import (
	"context"

	"ensigo/server/dev/standin"
	"ensigo/server/internal/app"
)

func checkMediaPrerequisites(context.Context) error {
	return nil
}

// loadDemoData runs beside the API and the worker.
func loadDemoData(context.Context, *app.App, *standin.Set) error {
	return nil
}
