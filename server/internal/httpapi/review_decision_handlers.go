// Handlers of review decisions and takedowns.

package httpapi

import (
	"context"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/review"
)

func (s *Server) DecideApplication(ctx context.Context, request contract.DecideApplicationRequestObject) (contract.DecideApplicationResponseObject, error) {
	return contract.DecideApplication204Response{}, s.services.Review.DecideApplication(ctx, getActor(ctx), request.ID, fromDecisionRequest(request.Body))
}

func (s *Server) DecideCourse(ctx context.Context, request contract.DecideCourseRequestObject) (contract.DecideCourseResponseObject, error) {
	return contract.DecideCourse204Response{}, s.services.Review.DecideCourse(ctx, getActor(ctx), request.ID, fromDecisionRequest(request.Body))
}

func (s *Server) DecideShort(ctx context.Context, request contract.DecideShortRequestObject) (contract.DecideShortResponseObject, error) {
	return contract.DecideShort204Response{}, s.services.Review.DecideShort(ctx, getActor(ctx), request.ID, fromDecisionRequest(request.Body))
}

func (s *Server) TakeDownCourse(ctx context.Context, request contract.TakeDownCourseRequestObject) (contract.TakeDownCourseResponseObject, error) {
	return contract.TakeDownCourse204Response{}, s.services.Review.TakeDownCourse(ctx, getActor(ctx), request.ID, request.Body.Reason)
}

func (s *Server) TakeDownLesson(ctx context.Context, request contract.TakeDownLessonRequestObject) (contract.TakeDownLessonResponseObject, error) {
	return contract.TakeDownLesson204Response{}, s.services.Review.TakeDownLesson(ctx, getActor(ctx), request.ID, request.Body.Reason)
}

func (s *Server) TakeDownShort(ctx context.Context, request contract.TakeDownShortRequestObject) (contract.TakeDownShortResponseObject, error) {
	return contract.TakeDownShort204Response{}, s.services.Review.TakeDownShort(ctx, getActor(ctx), request.ID, request.Body.Reason)
}

func fromDecisionRequest(body *contract.DecisionRequest) review.Decision {
	return review.Decision{SubmissionID: body.SubmissionID, Outcome: review.Outcome(body.Decision), Reason: getOrZero(body.Reason)}
}
