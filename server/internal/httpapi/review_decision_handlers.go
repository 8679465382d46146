// Handlers of review decisions and takedowns.

package httpapi

import (
	"context"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/review"
)

func (s *Server) DecideApplication(
	ctx context.Context, request contract.DecideApplicationRequestObject,
) (contract.DecideApplicationResponseObject, error) {
	err := s.services.Review.DecideApplication(ctx, getActor(ctx), request.ID, fromDecisionRequest(request.Body))
	return contract.DecideApplication204Response{}, err
}

func (s *Server) DecideCourse(
	ctx context.Context, request contract.DecideCourseRequestObject,
) (contract.DecideCourseResponseObject, error) {
	err := s.services.Review.DecideCourse(ctx, getActor(ctx), request.ID, fromDecisionRequest(request.Body))
	return contract.DecideCourse204Response{}, err
}

func (s *Server) DecideShort(
	ctx context.Context, request contract.DecideShortRequestObject,
) (contract.DecideShortResponseObject, error) {
	err := s.services.Review.DecideShort(ctx, getActor(ctx), request.ID, fromDecisionRequest(request.Body))
	return contract.DecideShort204Response{}, err
}

func (s *Server) TakeDownCourse(
	ctx context.Context, request contract.TakeDownCourseRequestObject,
) (contract.TakeDownCourseResponseObject, error) {
	err := s.services.Review.TakeDownCourse(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return contract.TakeDownCourse204Response{}, err
}

func (s *Server) TakeDownLesson(
	ctx context.Context, request contract.TakeDownLessonRequestObject,
) (contract.TakeDownLessonResponseObject, error) {
	err := s.services.Review.TakeDownLesson(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return contract.TakeDownLesson204Response{}, err
}

func (s *Server) TakeDownShort(
	ctx context.Context, request contract.TakeDownShortRequestObject,
) (contract.TakeDownShortResponseObject, error) {
	err := s.services.Review.TakeDownShort(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return contract.TakeDownShort204Response{}, err
}

func fromDecisionRequest(body *contract.DecisionRequest) review.Decision {
	return review.Decision{
		SubmissionID: body.SubmissionID,
		Outcome:      review.Outcome(body.Decision),
		Reason:       getOrZero(body.Reason),
	}
}
