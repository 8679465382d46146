// Settings that the app reads at start-up.

package config

// Client is the content of GET /config.
type Client struct {
	// MinimumAppVersion makes an older app ask for an update.
	MinimumAppVersion string `env:"MINIMUM_APP_VERSION" envDefault:"1.0.0" validate:"semver"`
	DownloadURL       string `env:"APP_DOWNLOAD_URL" validate:"omitempty,http_url"`
	SupportPhone      string `env:"SUPPORT_PHONE" validate:"omitempty,e164"`
	SupportEmail      string `env:"SUPPORT_EMAIL" validate:"omitempty,email"`
}
