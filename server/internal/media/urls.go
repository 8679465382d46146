// Builds the URLs of images and renditions. Only GetVideoPlayback queries or authorizes: every
// other caller has already decided that its user may see the media.

package media

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
)

// RoutePrefix is the API path under which GetResource's images and playlists are served.
const RoutePrefix = "/media/"

// PlaybackLifetime is how long a playback URL is valid.
const PlaybackLifetime = time.Hour

// photoURLPeriod is how long a photo's signed URL stays identical, so that phones can cache the
// photo. The URL is valid for one more period.
const photoURLPeriod = 24 * time.Hour

// ImageURLs locates the two sizes of an image.
type ImageURLs struct {
	SmallURL string
	LargeURL string
}

// Playback is what a player needs to open a rendition.
type Playback struct {
	URL       string
	Format    Packaging
	ExpiresAt time.Time
}

// BuildThumbnailURLs returns the permanent public URLs for a video's PosterKey, or for the
// ImageKey of a photo with PurposeThumbnail.
func (s *Service) BuildThumbnailURLs(key string) ImageURLs {
	baseURL := s.publicURL + RoutePrefix + buildThumbnailPrefix(key) + "/"
	return ImageURLs{SmallURL: baseURL + smallFileName, LargeURL: baseURL + largeFileName}
}

// BuildPhotoURLs returns a photo's URLs, signed unless it is a thumbnail. It reads only Purpose and ImageKey.
func (s *Service) BuildPhotoURLs(photo Photo) ImageURLs {
	if photo.Purpose == PurposeThumbnail {
		return s.BuildThumbnailURLs(photo.ImageKey)
	}
	expiresAt := s.clock.Now().Truncate(photoURLPeriod).Add(2 * photoURLPeriod)
	prefix := buildPhotoPrefix(photo) + "/"
	return ImageURLs{
		SmallURL: s.signResourceURL(prefix+smallFileName, expiresAt),
		LargeURL: s.signResourceURL(prefix+largeFileName, expiresAt),
	}
}

// SignPlayback returns a URL for a ready video, or ErrVideoNotReady. It reads only State, Kind and MediaKey.
func (s *Service) SignPlayback(ctx context.Context, video Video) (Playback, error) {
	if video.State != StateReady {
		return Playback{}, ErrVideoNotReady
	}
	signedAt := s.clock.Now().UTC().Truncate(time.Second)
	playback := Playback{Format: video.Kind.getPackaging(), ExpiresAt: signedAt.Add(PlaybackLifetime)}
	if playback.Format == PackagingHLS {
		playback.URL = s.signResourceURL(*video.MediaKey+"/"+PlaylistFileName, playback.ExpiresAt)
		return playback, nil
	}
	var err error
	playback.URL, err = s.store.SignURL(ctx, *video.MediaKey+"/"+VideoFileName, signedAt, PlaybackLifetime)
	return playback, err
}

// GetVideoPlayback returns a URL for a video to its owner or to a reviewer.
func (s *Service) GetVideoPlayback(ctx context.Context, actor account.Actor, id uuid.UUID) (Playback, error) {
	var video Video
	if err := s.db.WithContext(ctx).Take(&video, "id = ?", id).Error; err != nil {
		return Playback{}, database.MapNotFound(err)
	}
	if video.OwnerID != actor.UserID && actor.Role != account.RoleReviewer {
		return Playback{}, apperror.ErrNotFound
	}
	return s.SignPlayback(ctx, video)
}

func (s *Service) signResourceURL(key string, expiresAt time.Time) string {
	return s.publicURL + s.signer.SignPath(RoutePrefix+key, expiresAt)
}
