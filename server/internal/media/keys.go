// The layout of the store's keys.

package media

import (
	"fmt"

	"github.com/google/uuid"
)

// buildSourcePrefix locates an upload's chunks, which are never served.
func buildSourcePrefix(videoID uuid.UUID) string {
	return "uploads/" + videoID.String()
}

func buildChunkKey(videoID uuid.UUID, index int) string {
	return fmt.Sprintf("%s/%d", buildSourcePrefix(videoID), index)
}

// buildRenditionsPrefix contains the media key of every transcode attempt.
func buildRenditionsPrefix(videoID uuid.UUID) string {
	return "videos/" + videoID.String()
}

// buildThumbnailPrefix locates the variants of a public image: a course thumbnail or a poster.
func buildThumbnailPrefix(imageKey string) string {
	return "thumbnails/" + imageKey
}

func buildPhotoPrefix(photo Photo) string {
	if photo.Purpose == PurposeThumbnail {
		return buildThumbnailPrefix(photo.ImageKey)
	}
	return "photos/" + photo.ImageKey
}
