// Wires uploads, transcoding and shorts.

package app

// MediaGateways store and transcode media.
type MediaGateways struct{}

func (a *App) wireMedia() {}

func (a *App) wireShorts() {}
