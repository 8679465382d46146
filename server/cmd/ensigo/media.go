// The production adapters for media.

package main

import (
	"context"

	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/adapter/s3"
	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

func newMediaGateways() (app.MediaGateways, error) {
	settings, err := config.Parse[config.S3](nil)
	if err != nil {
		return app.MediaGateways{}, err
	}
	return app.MediaGateways{Store: s3.NewStore(s3.Options(settings)), Transcoder: ffmpeg.Transcoder{}}, nil
}

// checkTranscoder runs before a worker starts. A worker that takes no transcodes needs no ffmpeg.
func checkTranscoder(ctx context.Context, settings config.Config) error {
	if settings.TranscodeConcurrency == 0 {
		return nil
	}
	if err := ffmpeg.CheckInstallation(ctx); err != nil {
		return err
	}
	return ffmpeg.CheckHDRSupport(ctx)
}
