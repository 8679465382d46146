// Package standin assembles the fakes and local stores that the dev server and the tests hand to package app.
package standin

import (
	"net/http"

	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

// Options configures New.
type Options struct {
	Config         config.Config
	Clock          clockwork.Clock
	MediaDirectory string
}

// Set holds one stand-in for each gateway.
type Set struct {
	MediaStandIns
	PaymentStandIns
	MessagingStandIns

	Gateways app.Gateways
	// Routes serves what the stand-ins need beside the API. The caller mounts the API at "/".
	Routes *http.ServeMux
	// Loops make the stand-ins act by themselves. The dev server runs them; a test steps a stand-in instead.
	Loops []app.Loop
}

// New returns the stand-ins.
func New(options Options) *Set {
	set := &Set{Routes: http.NewServeMux()}
	set.addMedia(options)
	set.addPayments(options)
	set.addMessaging()
	return set
}
