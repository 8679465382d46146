// The local disk store and the transcoder.

package standin

import (
	"ensigo/server/internal/adapter/disk"
	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/app"
)

// MediaStandIns replace the S3 store.
type MediaStandIns struct {
	Store *disk.Store
}

func (s *Set) addMedia(options Options) {
	s.Store = disk.NewStore(disk.Options{
		Directory: options.MediaDirectory,
		BaseURL:   options.Config.PublicURL,
		Secret:    []byte(options.Config.URLSigningSecret),
		Clock:     options.Clock,
	})
	s.Routes.Handle(disk.RoutePrefix, s.Store)
	s.Gateways.MediaGateways = app.MediaGateways{Store: s.Store, Transcoder: ffmpeg.Transcoder{}}
}
