// Produces a rendition: downloads the source, runs the transcoder and stores its output.

package media

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"
)

var errTranscoderFailed = errors.New("transcoder failed")

// createRendition returns the column values of the ready video.
func (s *Service) createRendition(ctx context.Context, video Video) (map[string]any, error) {
	s.RemoveAbandonedWorkDirectories(ctx)
	directory, err := createWorkDirectory(s.workDirectory)
	if err != nil {
		return nil, err
	}
	defer func() {
		if err := directory.remove(); err != nil {
			slog.ErrorContext(ctx, "remove work directory", "error", err)
		}
	}()

	request := TranscodeRequest{
		SourcePath:      filepath.Join(directory.path, "source"),
		OutputDirectory: directory.path,
		MaxDuration:     video.Kind.getMaxDuration(),
		Packaging:       video.Kind.getPackaging(),
	}
	err = s.downloadSource(ctx, video, request.SourcePath)
	if errors.Is(err, ErrObjectNotFound) {
		return nil, &SourceError{Reason: FailureTruncatedInput, Detail: err.Error()}
	}
	if err != nil {
		return nil, err
	}
	duration, err := s.transcoder.TranscodeVideo(ctx, request)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errTranscoderFailed, err)
	}

	videoFile, err := os.Stat(filepath.Join(directory.path, VideoFileName))
	if err != nil {
		return nil, err
	}
	if err := s.storeOutput(ctx, video, directory.path); err != nil {
		return nil, err
	}
	return map[string]any{
		"state":            StateReady,
		"duration_sec":     max(1, int(duration.Round(time.Second).Seconds())),
		"size_bytes":       videoFile.Size(),
		"lease_expires_at": nil,
	}, nil
}

func (s *Service) storeOutput(ctx context.Context, video Video, outputDirectory string) error {
	fileNames := []string{VideoFileName}
	if video.Kind.getPackaging() == PackagingHLS {
		fileNames = append(fileNames, PlaylistFileName)
	}
	for _, fileName := range fileNames {
		if err := s.putFile(ctx, *video.MediaKey+"/"+fileName, filepath.Join(outputDirectory, fileName)); err != nil {
			return err
		}
	}

	frame, err := os.ReadFile(filepath.Join(outputDirectory, PosterFileName))
	if err != nil {
		return fmt.Errorf("%w: %w", errTranscoderFailed, err)
	}
	posters, err := encodeVariants(frame, thumbnailVariants)
	if err != nil {
		return fmt.Errorf("%w: %w", errTranscoderFailed, err)
	}
	return s.putImages(ctx, buildThumbnailPrefix(*video.PosterKey), posters)
}
