// Settings of media storage and transcoding.

package config

import (
	"cmp"
	"os"
	"path/filepath"
)

// Media holds the settings of media storage and transcoding that every entry point needs.
type Media struct {
	// TranscodeDirectory needs 2.5 GB of local disk for each concurrent transcode.
	TranscodeDirectory string `env:"TRANSCODE_DIRECTORY"`
}

// GetTranscodeDirectory defaults to a directory in the system's temporary directory.
func (m Media) GetTranscodeDirectory() string {
	return cmp.Or(m.TranscodeDirectory, filepath.Join(os.TempDir(), "ensigo-transcodes"))
}

// S3 holds the settings of the production media store. Its fields are those of s3.Options.
type S3 struct {
	Endpoint string `env:"S3_ENDPOINT,notEmpty" validate:"http_url"`
	// PublicEndpoint is set when phones reach the store at another URL than the servers do.
	PublicEndpoint  string `env:"S3_PUBLIC_ENDPOINT" validate:"omitempty,http_url"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}
