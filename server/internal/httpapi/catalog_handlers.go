// Handlers of the catalog, course pages and ratings.

package httpapi

import (
	"context"

	"ensigo/server/internal/account"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/course"
	"ensigo/server/internal/pagination"
)

func (s *Server) ListCourses(
	ctx context.Context, request contract.ListCoursesRequestObject,
) (contract.ListCoursesResponseObject, error) {
	filter := course.Filter{
		Category:       string(getOrZero(request.Params.Category)),
		SpokenLanguage: string(getOrZero(request.Params.SpokenLanguage)),
		InstructorID:   request.Params.InstructorID,
		Query:          getOrZero(request.Params.Query),
	}
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Course.ListCourses(ctx, getActor(ctx), filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListCourses200JSONResponse{
		Items:      mapSlice(page.Items, s.convertCourseSummary),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) GetCourse(
	ctx context.Context, request contract.GetCourseRequestObject,
) (contract.GetCourseResponseObject, error) {
	detail, err := s.services.Course.GetCourse(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetCourse200JSONResponse(s.convertCourseDetail(detail, getActor(ctx))), nil
}

func (s *Server) SetCourseRating(
	ctx context.Context, request contract.SetCourseRatingRequestObject,
) (contract.SetCourseRatingResponseObject, error) {
	return contract.SetCourseRating204Response{}, s.services.Course.SetRating(ctx, getActor(ctx), request.ID, request.Body.Stars)
}

func (s *Server) convertCourseSummary(summary course.Summary) contract.CourseSummary {
	return contract.CourseSummary{
		ID:             summary.CourseID,
		Title:          summary.Title,
		Category:       contract.Category(summary.Category),
		SpokenLanguage: contract.SpokenLanguage(summary.SpokenLanguage),
		Thumbnail:      s.convertThumbnail(summary.ThumbnailKey),
		InstructorName: summary.InstructorName,
		PriceUgx:       summary.PriceUgx,
		LessonCount:    summary.LessonCount,
		Rating:         convertRating(summary.RatingTotals),
		IsOwned:        summary.IsOwned,
	}
}

func (s *Server) convertCourseDetail(detail course.Detail, actor account.Actor) contract.CourseDetail {
	return contract.CourseDetail{
		ID:             detail.ID,
		Title:          detail.Title,
		Description:    detail.Description,
		Category:       contract.Category(detail.Category),
		SpokenLanguage: contract.SpokenLanguage(detail.SpokenLanguage),
		Thumbnail:      s.convertThumbnail(detail.ThumbnailKey),
		Instructor: contract.InstructorProfile{
			ID:              detail.InstructorID,
			Name:            detail.Instructor.Name,
			Bio:             detail.Instructor.Bio,
			Enterprises:     convertStrings[contract.Category](detail.Instructor.Enterprises),
			YearsFarming:    detail.Instructor.YearsFarming,
			District:        (*contract.District)(detail.Instructor.District),
			MedianAnswerSec: detail.Instructor.MedianAnswerSec,
			IsDeleted:       detail.Instructor.IsDeleted,
		},
		PriceUgx:       detail.PriceUgx,
		LessonCount:    detail.LessonCount,
		DurationSec:    detail.DurationSec,
		SizeBytes:      detail.SizeBytes,
		Rating:         convertRating(detail.RatingTotals),
		Modules:        mapSlice(detail.Modules, convertLiveModule),
		IsListed:       detail.IsListed,
		ShareURL:       s.buildShareURL(detail.ID),
		IsOwned:        detail.IsOwned,
		CanPlayAll:     detail.CanPlayAll(actor),
		OwnRating:      detail.OwnRating,
		OpenPurchaseID: detail.OpenPurchaseID,
	}
}

func convertRating(totals course.RatingTotals) *contract.Rating {
	if totals.RatingCount == 0 {
		return nil
	}
	return &contract.Rating{Average: totals.GetAverageRating(), Count: totals.RatingCount}
}

func convertLiveModule(module course.LiveModule) contract.Module {
	return contract.Module{ID: module.ID, Title: module.Title, Lessons: mapSlice(module.Lessons, convertLiveLesson)}
}

func convertLiveLesson(lesson course.LiveLesson) contract.Lesson {
	result := contract.Lesson{
		ID:            lesson.ID,
		Title:         lesson.Title,
		DurationSec:   lesson.DurationSec,
		SizeBytes:     lesson.SizeBytes,
		IsPreview:     lesson.IsPreview,
		BlockedReason: lesson.BlockedReason,
	}
	if lesson.WatchedAt != nil {
		result.Progress = &contract.LessonProgress{
			PositionSec: lesson.PositionSec,
			Completed:   lesson.Completed,
			WatchedAt:   *lesson.WatchedAt,
		}
	}
	return result
}
