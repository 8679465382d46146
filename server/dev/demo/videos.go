// Renders demo videos, and takes them through upload and transcoding.

package demo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"runtime"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"ensigo/server/dev/demo/artwork"
	"ensigo/server/internal/account"
	"ensigo/server/internal/app"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/media"
)

const transcodePollInterval = 100 * time.Millisecond

type videoSource struct {
	author string
	kind   media.VideoKind
	clip   artwork.Clip
}

func deriveVideoID(title string) uuid.UUID {
	return deriveID("video", title)
}

func createVideos(ctx context.Context, live *app.App, data content, sources []videoSource) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, source := range sources {
		group.Go(func() error {
			author, err := findActor(live.DB.WithContext(ctx), data.Users[source.author])
			if err != nil {
				return err
			}
			if err := uploadVideo(ctx, live.Media, author, source); err != nil {
				return err
			}
			return waitUntilReady(ctx, live.Media, author, deriveVideoID(source.clip.Title))
		})
	}
	return group.Wait()
}

// uploadVideo does nothing if an interrupted load has completed the upload.
func uploadVideo(ctx context.Context, service *media.Service, author account.Actor, source videoSource) error {
	id := deriveVideoID(source.clip.Title)
	upload, err := service.GetUpload(ctx, author, id)
	if !errors.Is(err, apperror.ErrNotFound) && upload.Video.State != media.StateUploading {
		return err
	}
	video, err := artwork.RenderVideo(ctx, source.clip)
	if err != nil {
		return err
	}
	request := media.UploadRequest{ID: id, Kind: source.kind, SizeBytes: int64(len(video))}
	if _, err := service.CreateUpload(ctx, author, request); err != nil {
		return err
	}
	for index, chunk := range slices.Collect(slices.Chunk(video, media.ChunkSizeBytes)) {
		if err := service.SaveChunk(ctx, author, id, index, bytes.NewReader(chunk)); err != nil {
			return err
		}
	}
	_, err = service.CompleteUpload(ctx, author, id)
	return err
}

// waitUntilReady transcodes the video itself unless the worker, which takes one at a time, has it.
func waitUntilReady(ctx context.Context, service *media.Service, author account.Actor, id uuid.UUID) error {
	for {
		if err := service.TranscodeVideo(ctx, id); err != nil {
			return err
		}
		upload, err := service.GetUpload(ctx, author, id)
		if err != nil || upload.Video.State == media.StateReady {
			return err
		}
		if upload.Video.State == media.StateFailed {
			return fmt.Errorf("video %s failed with %s", id, *upload.Video.Failure)
		}
		time.Sleep(transcodePollInterval)
	}
}
