// The gateway to object storage.

package media

import (
	"context"
	"errors"
	"io"
	"path"
	"time"
)

// ErrObjectNotFound is returned by Store.OpenObject for a key that has no object.
var ErrObjectNotFound = errors.New("object not found")

// Store holds objects under slash-separated keys. Objects are private: a client reads one only
// through a signed URL or through the API.
type Store interface {
	// PutObject creates or replaces the object atomically.
	PutObject(ctx context.Context, key string, body io.ReadSeeker) error
	// OpenObject returns the object's content, or ErrObjectNotFound.
	OpenObject(ctx context.Context, key string) (io.ReadCloser, error)
	// DeleteObjects deletes every object whose key starts with prefix followed by a slash.
	// A prefix with no objects is not an error.
	DeleteObjects(ctx context.Context, prefix string) error
	// SignURL returns a URL that serves the object, with Range support, from signedAt until
	// lifetime has passed. Equal arguments give equal URLs. It makes no network request.
	SignURL(ctx context.Context, key string, signedAt time.Time, lifetime time.Duration) (string, error)
}

// GetContentType returns the media type of the object with the given key.
func GetContentType(key string) string {
	switch path.Ext(key) {
	case ".jpg":
		return "image/jpeg"
	case ".mp4":
		return "video/mp4"
	case ".m3u8":
		return "application/vnd.apple.mpegurl"
	default:
		return "application/octet-stream"
	}
}
