// Package standin assembles the fakes and local stores that the dev server and the tests hand to package app.
package standin

import (
	"net/http"

	"github.com/jonboulle/clockwork"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/adapter/disk"
	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

const fakeMomoQueriesPerSec = 10_000

// Options configures New.
type Options struct {
	Config         config.Config
	Clock          clockwork.Clock
	MediaDirectory string
}

// Set holds one stand-in for each external system.
type Set struct {
	Store *disk.Store
	// Momo sends callbacks while its Run method runs, or when a test asks.
	Momo *fake.MomoGateway
	Sms  fake.SmsSender
	Push fake.PushSender
	Mail fake.MailSender

	Gateways app.Gateways
	// Routes serves the signed URLs of Store. The caller mounts the API at "/".
	Routes *http.ServeMux
}

// New returns the stand-ins.
func New(options Options) *Set {
	s := &Set{
		Store: disk.NewStore(disk.Options{
			Directory: options.MediaDirectory,
			BaseURL:   options.Config.PublicURL,
			Secret:    []byte(options.Config.URLSigningSecret),
			Clock:     options.Clock,
		}),
		Momo:   fake.NewMomoGateway(options.Clock, options.Config.PublicURL),
		Routes: http.NewServeMux(),
	}
	s.Routes.Handle(disk.RoutePrefix, s.Store)
	s.Gateways = app.Gateways{
		MediaGateways:     app.MediaGateways{Store: s.Store, Transcoder: ffmpeg.Transcoder{}},
		PaymentGateways:   app.PaymentGateways{Momo: s.Momo, MomoQueriesPerSec: fakeMomoQueriesPerSec},
		MessagingGateways: app.MessagingGateways{Sms: &s.Sms, Push: &s.Push, Mail: &s.Mail},
	}
	return s
}
