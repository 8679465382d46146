// Wires uploads, transcoding and shorts.

package app

import (
	"ensigo/server/internal/media"
	"ensigo/server/internal/short"
)

// MediaGateways store and transcode media.
type MediaGateways struct {
	Store      media.Store
	Transcoder media.Transcoder
}

func (a *App) wireMedia() {
	a.Media = media.NewService(media.Options{
		DB:            a.DB,
		Clock:         a.Clock,
		Enqueuer:      a.Enqueuer,
		Store:         a.Gateways.Store,
		Transcoder:    a.Gateways.Transcoder,
		PublicURL:     a.Config.PublicURL,
		SigningSecret: []byte(a.Config.URLSigningSecret),
		WorkDirectory: a.Config.Media.GetTranscodeDirectory(),
	})
	a.addTasks(a.Media.ListTasks())
}

func (a *App) wireShorts() {
	a.Short = &short.Service{DB: a.DB, Media: a.Media}
}
