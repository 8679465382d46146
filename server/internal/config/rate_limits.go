// Settings of the request rate limits.

package config

// RateLimits are the most requests of one caller to one API replica.
type RateLimits struct {
	UploadsPerHour    int `env:"UPLOADS_PER_HOUR" envDefault:"120" validate:"min=1"`
	ChunksPerMinute   int `env:"CHUNKS_PER_MINUTE" envDefault:"6000" validate:"min=1"`
	PhotosPerHour     int `env:"PHOTOS_PER_HOUR" envDefault:"120" validate:"min=1"`
	MessagesPerMinute int `env:"MESSAGES_PER_MINUTE" envDefault:"60" validate:"min=1"`
	SearchesPerMinute int `env:"SEARCHES_PER_MINUTE" envDefault:"120" validate:"min=1"`
}
