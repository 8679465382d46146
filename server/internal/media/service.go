// Package media implements video uploads, transcoding, photos and the URLs that serve them.
package media

import (
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"ensigo/server/internal/signedurl"
	"ensigo/server/internal/task"
)

// The background tasks of this package.
const (
	TaskTranscode task.Type = "media:transcode"
	TaskCleanup   task.Type = "media:cleanup"
)

const (
	// transcodeTimeout allows a 60-minute HDR lesson to run at a quarter of real time.
	transcodeTimeout      = 4 * time.Hour
	transcodeScanInterval = 15 * time.Second
	cleanupInterval       = 15 * time.Minute
	transcodeScanLimit    = 100
)

// Options holds the dependencies of a Service.
type Options struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Enqueuer   task.Enqueuer
	Store      Store
	Transcoder Transcoder
	// PublicURL is the API's origin, as phones reach it.
	PublicURL string
	// SigningSecret signs playlist and photo URLs.
	SigningSecret []byte
	// WorkDirectory holds the temporary files of transcodes.
	WorkDirectory string
}

// Service implements the media domain.
type Service struct {
	db            *gorm.DB
	clock         clockwork.Clock
	enqueuer      task.Enqueuer
	store         Store
	transcoder    Transcoder
	publicURL     string
	signer        signedurl.Signer
	workDirectory string
	// decodedPixels bounds memory: the photos being decoded have at most MaxPhotoPixels in total.
	decodedPixels *semaphore.Weighted
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{
		db:            options.DB,
		clock:         options.Clock,
		enqueuer:      options.Enqueuer,
		store:         options.Store,
		transcoder:    options.Transcoder,
		publicURL:     options.PublicURL,
		signer:        signedurl.NewSigner(options.SigningSecret),
		workDirectory: options.WorkDirectory,
		decodedPixels: semaphore.NewWeighted(MaxPhotoPixels),
	}
}

// ListTasks returns the background tasks that a worker must run.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		{
			Type:         TaskTranscode,
			Run:          s.TranscodeVideo,
			ListDueIDs:   s.ListDueTranscodes,
			ScanInterval: transcodeScanInterval,
			Timeout:      transcodeTimeout,
			IsTranscode:  true,
		},
		task.NewSweep(TaskCleanup, cleanupInterval, s.DeleteExpiredMedia),
	}
}
