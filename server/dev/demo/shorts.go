// The demo shorts and their views.

package demo

import (
	"context"
	"time"

	"ensigo/server/dev/demo/artwork"
	"ensigo/server/internal/media"
	"ensigo/server/internal/short"
)

const shortDurationSec = 12

func newShortsStep(sources []shortContent) step {
	videos := make([]videoSource, len(sources))
	for index, source := range sources {
		clip := artwork.Clip{
			Scene: source.Scene, Title: source.Title, Advice: source.Advice, DurationSec: shortDurationSec, IsPortrait: true,
		}
		videos[index] = videoSource{author: source.Author, kind: media.KindShort, clip: clip}
	}
	return step{name: "shorts", videos: videos, apply: func(ctx context.Context, h *history) error {
		for index, source := range sources {
			h.setAge(time.Duration(index+1) * 8 * time.Hour)
			if err := h.createShort(ctx, source); err != nil {
				return err
			}
		}
		return nil
	}}
}

func (h *history) createShort(ctx context.Context, source shortContent) error {
	author, err := findActor(h.DB, h.data.Users[source.Author])
	if err != nil {
		return err
	}
	created, err := h.Short.CreateShort(ctx, author, short.Request{
		ID: deriveID("short", source.Title), Title: source.Title, Category: source.Category, VideoID: deriveVideoID(source.Title),
	})
	if err != nil || source.IsPending {
		return err
	}
	if err := h.approveSubmission(ctx, h.Review.DecideShort, created.ID, created.VideoID); err != nil {
		return err
	}
	for index := range source.ViewCount {
		viewer, err := findActor(h.DB, h.data.getBuyer(index))
		if err != nil {
			return err
		}
		if err := h.Short.RecordView(ctx, viewer, created.ID); err != nil {
			return err
		}
	}
	return nil
}
