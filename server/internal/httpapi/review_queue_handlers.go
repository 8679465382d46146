// Handlers of the review queues.

package httpapi

import (
	"context"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/review"
	"ensigo/server/internal/short"
)

func (s *Server) GetReviewCounts(
	ctx context.Context, _ contract.GetReviewCountsRequestObject,
) (contract.GetReviewCountsResponseObject, error) {
	counts, err := s.services.Review.GetCounts(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetReviewCounts200JSONResponse{
		ApplicationCount:   counts.ApplicationCount,
		CourseCount:        counts.CourseCount,
		ShortCount:         counts.ShortCount,
		OverdueThreadCount: counts.OverdueThreadCount,
	}, nil
}

func (s *Server) ListPendingApplications(
	ctx context.Context, request contract.ListPendingApplicationsRequestObject,
) (contract.ListPendingApplicationsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Review.ListPendingApplications(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListPendingApplications200JSONResponse{
		Items:      mapSlice(page.Items, s.convertPendingApplication),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) ListPendingCourses(
	ctx context.Context, request contract.ListPendingCoursesRequestObject,
) (contract.ListPendingCoursesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Review.ListPendingCourses(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListPendingCourses200JSONResponse{
		Items:      mapSlice(page.Items, s.convertPendingCourse),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) ListPendingShorts(
	ctx context.Context, request contract.ListPendingShortsRequestObject,
) (contract.ListPendingShortsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Review.ListPendingShorts(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListPendingShorts200JSONResponse{
		Items:      mapSlice(page.Items, s.convertPendingShort),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) GetCourseSubmission(
	ctx context.Context, request contract.GetCourseSubmissionRequestObject,
) (contract.GetCourseSubmissionResponseObject, error) {
	comparison, err := s.services.Course.GetComparison(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetCourseSubmission200JSONResponse{
		ID:               request.ID,
		SubmissionID:     *comparison.Submitted.SubmissionID,
		Author:           contract.Person{ID: comparison.AuthorID, Name: comparison.AuthorName},
		IsAuthorApproved: comparison.IsAuthorApproved,
		Submitted:        s.convertRevision(*comparison.Submitted),
		Live:             mapOptional(comparison.Live, s.convertRevision),
		SubmittedAt:      *comparison.Submitted.SubmittedAt,
	}, nil
}

func (s *Server) convertPendingApplication(pending review.PendingApplication) contract.PendingApplication {
	result := contract.PendingApplication{
		ID:           pending.ID,
		SubmissionID: pending.SubmissionID,
		Applicant:    contract.Person{ID: pending.UserID, Name: pending.ApplicantName},
		Phone:        pending.ApplicantPhone,
		Bio:          pending.Bio,
		Enterprises:  convertStrings[contract.Category](pending.Enterprises),
		YearsFarming: pending.YearsFarming,
		District:     contract.District(pending.District),
		Photos:       mapSlice(pending.Photos, s.convertPhoto),
		SubmittedAt:  pending.SubmittedAt,
	}
	if pending.FirstCourseID != nil {
		result.FirstCourse = &contract.FirstCourse{
			ID: *pending.FirstCourseID, Title: pending.FirstCourseTitle, Status: contract.CourseStatus(pending.FirstCourseStatus),
		}
	}
	return result
}

func (s *Server) convertPendingCourse(pending review.PendingCourse) contract.PendingCourse {
	return contract.PendingCourse{
		ID:               pending.CourseID,
		Title:            pending.Title,
		Category:         contract.Category(pending.Category),
		Thumbnail:        s.convertThumbnail(pending.ThumbnailKey),
		Author:           contract.Person{ID: pending.AuthorID, Name: pending.AuthorName},
		PriceUgx:         pending.PriceUgx,
		LessonCount:      pending.LessonCount,
		IsUpdate:         pending.IsUpdate,
		IsAuthorApproved: pending.IsAuthorApproved,
		SubmittedAt:      pending.SubmittedAt,
	}
}

func (s *Server) convertPendingShort(pending short.Short) contract.PendingShort {
	return contract.PendingShort{
		ID:           pending.ID,
		SubmissionID: pending.VideoID,
		Title:        pending.Title,
		Category:     contract.Category(pending.Category),
		Author:       contract.Person{ID: pending.AuthorID, Name: pending.Author.Name},
		Video:        s.convertVideo(pending.Video),
		SubmittedAt:  pending.CreatedAt,
	}
}
