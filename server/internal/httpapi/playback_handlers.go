// Handlers of the library, lesson playback and progress.

package httpapi

import (
	"context"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/playback"
)

func (s *Server) ListLibraryCourses(
	ctx context.Context, request contract.ListLibraryCoursesRequestObject,
) (contract.ListLibraryCoursesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Playback.ListLibrary(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListLibraryCourses200JSONResponse{
		Items:      mapSlice(page.Items, s.convertLibraryCourse),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) GetLessonPlayback(
	ctx context.Context, request contract.GetLessonPlaybackRequestObject,
) (contract.GetLessonPlaybackResponseObject, error) {
	signed, err := s.services.Playback.GetLessonPlayback(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetLessonPlayback200JSONResponse(convertPlayback(signed)), nil
}

func (s *Server) SaveLessonProgress(
	ctx context.Context, request contract.SaveLessonProgressRequestObject,
) (contract.SaveLessonProgressResponseObject, error) {
	body := request.Body
	update := playback.ProgressUpdate{
		PositionSec: body.PositionSec,
		Completed:   getOrZero(body.Completed),
		WatchedAt:   body.WatchedAt,
	}
	return contract.SaveLessonProgress204Response{}, s.services.Playback.SaveProgress(ctx, getActor(ctx), request.ID, update)
}

func (s *Server) convertLibraryCourse(owned playback.LibraryCourse) contract.LibraryCourse {
	result := contract.LibraryCourse{
		ID:                   owned.CourseID,
		Title:                owned.Title,
		Thumbnail:            s.convertThumbnail(owned.ThumbnailKey),
		Instructor:           contract.Person{ID: owned.InstructorID, Name: owned.InstructorName},
		LessonCount:          owned.LessonCount,
		CompletedLessonCount: owned.CompletedLessonCount,
		GrantedAt:            owned.GrantedAt,
	}
	if owned.NextLessonID != nil {
		result.NextLesson = &contract.LessonReference{ID: *owned.NextLessonID, Title: owned.NextLessonTitle}
	}
	return result
}
