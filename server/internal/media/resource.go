// The images and playlists that the API serves from the private store. Video bytes never pass
// through the API.

package media

import (
	"bytes"
	"context"
	"errors"
	"net/url"
	"path"
	"regexp"
	"time"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/signedurl"
)

var publicKeyPattern = regexp.MustCompile(`^thumbnails/[A-Z2-7]{26,64}/(small|large)\.jpg$`)

// Resource is the response to a URL under RoutePrefix.
type Resource struct {
	Content      []byte
	ContentType  string
	CacheControl string
}

// GetResource returns a thumbnail to anyone, and a photo or playlist if query holds its signature.
func (s *Service) GetResource(ctx context.Context, key string, query url.Values) (Resource, error) {
	if publicKeyPattern.MatchString(key) {
		return s.readResource(ctx, key, "public, max-age=31536000, immutable")
	}
	expiresAt, err := s.signer.VerifyQuery(RoutePrefix+key, query, s.clock.Now())
	switch {
	case errors.Is(err, signedurl.ErrExpired):
		return Resource{}, ErrURLExpired
	case err != nil:
		return Resource{}, ErrURLInvalid
	case path.Base(key) == PlaylistFileName:
		return s.readPlaylist(ctx, key, expiresAt)
	default:
		return s.readResource(ctx, key, "private, max-age=172800, immutable")
	}
}

// readPlaylist writes the video's signed URL into every segment, because a relative URI does not
// inherit the playlist's query. That URL expires with the playlist's.
func (s *Service) readPlaylist(ctx context.Context, key string, expiresAt time.Time) (Resource, error) {
	playlist, err := s.readResource(ctx, key, "private, max-age=3600")
	if err != nil {
		return Resource{}, err
	}
	videoKey := path.Join(path.Dir(key), VideoFileName)
	videoURL, err := s.store.SignURL(ctx, videoKey, expiresAt.Add(-PlaybackLifetime), PlaybackLifetime)
	if err != nil {
		return Resource{}, err
	}
	playlist.Content = bytes.ReplaceAll(playlist.Content, []byte(VideoFileName), []byte(videoURL))
	return playlist, nil
}

func (s *Service) readResource(ctx context.Context, key, cacheControl string) (Resource, error) {
	var content bytes.Buffer
	err := s.copyObject(ctx, &content, key)
	if errors.Is(err, ErrObjectNotFound) {
		return Resource{}, apperror.ErrNotFound
	}
	return Resource{Content: content.Bytes(), ContentType: GetContentType(key), CacheControl: cacheControl}, err
}
