// Handlers of an author's courses.

package httpapi

import (
	"context"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/pagination"
)

func (s *Server) ListAuthoredCourses(
	ctx context.Context, request contract.ListAuthoredCoursesRequestObject,
) (contract.ListAuthoredCoursesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Course.ListAuthoredCourses(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListAuthoredCourses200JSONResponse{
		Items:      mapSlice(page.Items, s.convertAuthoredCourseSummary),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) CreateCourse(
	ctx context.Context, request contract.CreateCourseRequestObject,
) (contract.CreateCourseResponseObject, error) {
	authored, err := s.services.Course.CreateCourse(ctx, getActor(ctx), request.Body.ID, fromCourseDetails(request.Body.Details))
	if err != nil {
		return nil, err
	}
	return contract.CreateCourse201JSONResponse(s.convertAuthoredCourse(authored)), nil
}

func (s *Server) GetAuthoredCourse(
	ctx context.Context, request contract.GetAuthoredCourseRequestObject,
) (contract.GetAuthoredCourseResponseObject, error) {
	authored, err := s.services.Course.GetAuthoredCourse(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetAuthoredCourse200JSONResponse(s.convertAuthoredCourse(authored)), nil
}

func (s *Server) SaveCourseDraft(
	ctx context.Context, request contract.SaveCourseDraftRequestObject,
) (contract.SaveCourseDraftResponseObject, error) {
	authored, err := s.services.Course.SaveDraft(ctx, getActor(ctx), request.ID, fromCourseDraft(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.SaveCourseDraft200JSONResponse(s.convertAuthoredCourse(authored)), nil
}

func (s *Server) DiscardCourseDraft(
	ctx context.Context, request contract.DiscardCourseDraftRequestObject,
) (contract.DiscardCourseDraftResponseObject, error) {
	return contract.DiscardCourseDraft204Response{}, s.services.Course.DiscardDraft(ctx, getActor(ctx), request.ID)
}

func (s *Server) SubmitCourse(
	ctx context.Context, request contract.SubmitCourseRequestObject,
) (contract.SubmitCourseResponseObject, error) {
	authored, err := s.services.Course.SubmitCourse(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.SubmitCourse200JSONResponse(s.convertAuthoredCourse(authored)), nil
}

func (s *Server) WithdrawCourse(
	ctx context.Context, request contract.WithdrawCourseRequestObject,
) (contract.WithdrawCourseResponseObject, error) {
	authored, err := s.services.Course.WithdrawCourse(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.WithdrawCourse200JSONResponse(s.convertAuthoredCourse(authored)), nil
}

func (s *Server) UnlistCourse(
	ctx context.Context, request contract.UnlistCourseRequestObject,
) (contract.UnlistCourseResponseObject, error) {
	authored, err := s.services.Course.UnlistCourse(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.UnlistCourse200JSONResponse(s.convertAuthoredCourse(authored)), nil
}
