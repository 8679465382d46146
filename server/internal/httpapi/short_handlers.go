// Handlers of the shorts feed and of an author's shorts.

package httpapi

import (
	"context"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/short"
)

func (s *Server) ListShorts(
	ctx context.Context, request contract.ListShortsRequestObject,
) (contract.ListShortsResponseObject, error) {
	page, err := s.services.Short.ListFeed(ctx, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListShorts200JSONResponse{Items: mapSlice(page.Items, s.convertShort), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetShortPlayback(
	ctx context.Context, request contract.GetShortPlaybackRequestObject,
) (contract.GetShortPlaybackResponseObject, error) {
	playback, err := s.services.Short.GetPlayback(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetShortPlayback200JSONResponse(convertPlayback(playback)), nil
}

func (s *Server) RecordShortView(
	ctx context.Context, request contract.RecordShortViewRequestObject,
) (contract.RecordShortViewResponseObject, error) {
	if err := s.services.Short.RecordView(ctx, getActor(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.RecordShortView204Response{}, nil
}

func (s *Server) ListAuthoredShorts(
	ctx context.Context, request contract.ListAuthoredShortsRequestObject,
) (contract.ListAuthoredShortsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Short.ListAuthoredShorts(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListAuthoredShorts200JSONResponse{
		Items: mapSlice(page.Items, s.convertAuthoredShort), NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) CreateShort(
	ctx context.Context, request contract.CreateShortRequestObject,
) (contract.CreateShortResponseObject, error) {
	created, err := s.services.Short.CreateShort(ctx, getActor(ctx), short.Request{
		ID: request.Body.ID, Title: request.Body.Title, Category: string(request.Body.Category), VideoID: request.Body.VideoID,
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateShort201JSONResponse(s.convertAuthoredShort(created)), nil
}

func (s *Server) DeleteShort(
	ctx context.Context, request contract.DeleteShortRequestObject,
) (contract.DeleteShortResponseObject, error) {
	if err := s.services.Short.DeleteShort(ctx, getActor(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeleteShort204Response{}, nil
}

// convertShort takes an approved short, whose video is always ready.
func (s *Server) convertShort(approved short.Short) contract.Short {
	return contract.Short{
		ID:          approved.ID,
		Title:       approved.Title,
		Category:    contract.Category(approved.Category),
		Author:      contract.Person(approved.Author),
		Poster:      s.convertThumbnail(*approved.Video.PosterKey),
		DurationSec: *approved.Video.DurationSec,
		SizeBytes:   *approved.Video.SizeBytes,
		ViewCount:   approved.ViewCount,
	}
}

func (s *Server) convertAuthoredShort(authored short.Short) contract.AuthoredShort {
	return contract.AuthoredShort{
		ID:           authored.ID,
		Title:        authored.Title,
		Category:     contract.Category(authored.Category),
		Status:       contract.ShortStatus(authored.Status),
		ReviewReason: authored.ReviewReason,
		Video:        s.convertVideo(authored.Video),
		ViewCount:    authored.ViewCount,
		CreatedAt:    authored.CreatedAt,
	}
}
