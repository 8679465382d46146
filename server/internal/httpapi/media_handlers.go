// Handlers of video uploads and photos.

package httpapi

import (
	"context"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
)

func (s *Server) CreateUpload(
	ctx context.Context, request contract.CreateUploadRequestObject,
) (contract.CreateUploadResponseObject, error) {
	upload, err := s.services.Media.CreateUpload(ctx, getActor(ctx), media.UploadRequest{
		ID: request.Body.ID, Kind: media.VideoKind(request.Body.Kind), SizeBytes: request.Body.SizeBytes,
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateUpload201JSONResponse(s.convertUpload(upload)), nil
}

func (s *Server) GetUpload(
	ctx context.Context,
	request contract.GetUploadRequestObject,
) (contract.GetUploadResponseObject, error) {
	upload, err := s.services.Media.GetUpload(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetUpload200JSONResponse(s.convertUpload(upload)), nil
}

func (s *Server) CancelUpload(
	ctx context.Context, request contract.CancelUploadRequestObject,
) (contract.CancelUploadResponseObject, error) {
	if err := s.services.Media.CancelUpload(ctx, getActor(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.CancelUpload204Response{}, nil
}

func (s *Server) SaveUploadChunk(
	ctx context.Context, request contract.SaveUploadChunkRequestObject,
) (contract.SaveUploadChunkResponseObject, error) {
	if err := s.services.Media.SaveChunk(ctx, getActor(ctx), request.ID, request.Index, request.Body); err != nil {
		return nil, err
	}
	return contract.SaveUploadChunk204Response{}, nil
}

func (s *Server) CompleteUpload(
	ctx context.Context, request contract.CompleteUploadRequestObject,
) (contract.CompleteUploadResponseObject, error) {
	video, err := s.services.Media.CompleteUpload(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.CompleteUpload200JSONResponse(s.convertVideo(video)), nil
}

func (s *Server) GetVideoPlayback(
	ctx context.Context, request contract.GetVideoPlaybackRequestObject,
) (contract.GetVideoPlaybackResponseObject, error) {
	playback, err := s.services.Media.GetVideoPlayback(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetVideoPlayback200JSONResponse(convertPlayback(playback)), nil
}

func (s *Server) SavePhoto(
	ctx context.Context,
	request contract.SavePhotoRequestObject,
) (contract.SavePhotoResponseObject, error) {
	purpose := media.PhotoPurpose(request.Params.Purpose)
	photo, err := s.services.Media.SavePhoto(ctx, getActor(ctx), request.ID, purpose, request.Body)
	if err != nil {
		return nil, err
	}
	return contract.SavePhoto200JSONResponse(s.convertPhoto(photo)), nil
}
