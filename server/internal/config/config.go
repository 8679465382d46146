// Package config reads and validates the settings in environment variables. .env.example lists them.
package config

import "log/slog"

// Config holds the settings that every entry point needs. The settings of a production adapter
// are a separate struct, which only cmd/ensigo parses.
type Config struct {
	Database
	Accounts   Accounts
	Client     Client
	RateLimits RateLimits
	Media      Media
	Payments   Payments
	Messaging  Messaging

	RedisURL string `env:"REDIS_URL,notEmpty" validate:"url"`
	// RedisNamespace prefixes every queue and channel name.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"ensigo"`

	HTTPAddress    string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080" validate:"contains=:"`
	MetricsAddress string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464" validate:"contains=:"`
	// PublicURL is the origin at which phones and providers reach the API.
	PublicURL string `env:"PUBLIC_URL,notEmpty" validate:"http_url,endsnotwith=/"`
	// TrustedProxies are the addresses whose X-Forwarded-For header is believed.
	TrustedProxies   []string `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`
	URLSigningSecret string   `env:"URL_SIGNING_SECRET,notEmpty" validate:"min=32"`

	WorkerConcurrency    int `env:"WORKER_CONCURRENCY" envDefault:"10" validate:"min=0"`
	TranscodeConcurrency int `env:"TRANSCODE_CONCURRENCY" envDefault:"1" validate:"min=0"`

	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Database holds the only settings that migrations need.
type Database struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20" validate:"min=2"`
}
