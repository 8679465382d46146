// The production adapters for media.

package main

import (
	"context"

	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

func newMediaGateways(config.Config, clockwork.Clock) (app.MediaGateways, error) {
	return app.MediaGateways{}, nil
}

// checkTranscoder runs before a worker starts.
func checkTranscoder(context.Context, config.Config) error {
	return nil
}
