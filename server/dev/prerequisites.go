// Checks the services that the dev server needs.

package main

import (
	"context"
	"errors"
	"fmt"

	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

func prepareServices(ctx context.Context, settings config.Config, shouldReset bool) error {
	if err := ffmpeg.CheckInstallation(ctx); err != nil {
		return err
	}
	if err := checkRedis(ctx, settings.RedisURL); err != nil {
		return err
	}
	if shouldReset {
		if err := deleteData(ctx, settings); err != nil {
			return err
		}
	}
	return createDatabase(ctx, settings.DatabaseURL)
}

func checkRedis(ctx context.Context, url string) error {
	client, err := app.NewRedisClient(url)
	if err != nil {
		return err
	}
	if client.Ping(ctx).Err() != nil {
		err = fmt.Errorf("no Redis server answers at %s: start it, or set REDIS_URL", client.Options().Addr)
	}
	return errors.Join(err, client.Close())
}
