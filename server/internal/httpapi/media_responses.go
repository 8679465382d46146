// Converts media to the contract's types, for the handlers of every domain.

package httpapi

import (
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
)

// convertThumbnail takes a video's poster key, or the image key of a thumbnail photo.
func (s *Server) convertThumbnail(key string) contract.Thumbnail {
	urls := s.services.Media.BuildThumbnailURLs(key)
	return contract.Thumbnail{SmallURL: urls.SmallURL, LargeURL: urls.LargeURL}
}

func (s *Server) convertPhoto(photo media.Photo) contract.Photo {
	urls := s.services.Media.BuildPhotoURLs(photo)
	return contract.Photo{
		ID:       photo.ID,
		SmallURL: urls.SmallURL,
		LargeURL: urls.LargeURL,
		Width:    photo.Width,
		Height:   photo.Height,
	}
}

func (s *Server) convertVideo(video media.Video) contract.Video {
	result := contract.Video{
		ID:          video.ID,
		MediaState:  contract.MediaState(video.State),
		Failure:     (*contract.VideoFailure)(video.Failure),
		DurationSec: video.DurationSec,
		SizeBytes:   video.SizeBytes,
	}
	if video.State == media.StateReady {
		result.Poster = new(s.convertThumbnail(*video.PosterKey))
	}
	return result
}

func (s *Server) convertUpload(upload media.Upload) contract.Upload {
	return contract.Upload{
		Video:               s.convertVideo(upload.Video),
		SizeBytes:           upload.Video.SourceSizeBytes,
		ChunkSizeBytes:      media.ChunkSizeBytes,
		ChunkCount:          upload.ChunkCount,
		MissingChunkIndexes: upload.MissingChunkIndexes,
	}
}

func convertPlayback(playback media.Playback) contract.Playback {
	return contract.Playback{URL: playback.URL, Format: contract.PlaybackFormat(playback.Format), ExpiresAt: playback.ExpiresAt}
}
