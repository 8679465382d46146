// Handlers of question threads and their lists.

package httpapi

import (
	"context"

	"github.com/google/uuid"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/question"
)

func (s *Server) CreateThread(
	ctx context.Context, request contract.CreateThreadRequestObject,
) (contract.CreateThreadResponseObject, error) {
	body, actor := request.Body, getActor(ctx)
	view, err := s.services.Question.CreateThread(ctx, actor, question.ThreadInput{
		ID: body.ID, CourseID: body.CourseID, LessonID: body.LessonID, PositionSec: getOrZero(body.PositionSec),
		Message: convertMessageInput(body.Message),
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateThread201JSONResponse(convertThread(view, actor.UserID)), nil
}

func (s *Server) GetThread(
	ctx context.Context, request contract.GetThreadRequestObject,
) (contract.GetThreadResponseObject, error) {
	actor := getActor(ctx)
	view, err := s.services.Question.GetThread(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetThread200JSONResponse(convertThread(view, actor.UserID)), nil
}

func (s *Server) CloseThread(
	ctx context.Context, request contract.CloseThreadRequestObject,
) (contract.CloseThreadResponseObject, error) {
	actor := getActor(ctx)
	view, err := s.services.Question.CloseThread(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return contract.CloseThread200JSONResponse(convertThread(view, actor.UserID)), nil
}

func (s *Server) ListThreads(
	ctx context.Context, request contract.ListThreadsRequestObject,
) (contract.ListThreadsResponseObject, error) {
	params, actor := request.Params, getActor(ctx)
	pageRequest := pagination.NewRequest(params.Cursor, params.Limit)
	page, err := s.services.Question.ListThreads(ctx, actor, params.CourseID, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListThreads200JSONResponse(convertThreadPage(page, actor.UserID)), nil
}

func (s *Server) ListInboxThreads(
	ctx context.Context, request contract.ListInboxThreadsRequestObject,
) (contract.ListInboxThreadsResponseObject, error) {
	params, actor := request.Params, getActor(ctx)
	pageRequest := pagination.NewRequest(params.Cursor, params.Limit)
	page, err := s.services.Question.ListInbox(ctx, actor, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListInboxThreads200JSONResponse(convertThreadPage(page, actor.UserID)), nil
}

func (s *Server) ListOverdueThreads(
	ctx context.Context, request contract.ListOverdueThreadsRequestObject,
) (contract.ListOverdueThreadsResponseObject, error) {
	params, actor := request.Params, getActor(ctx)
	pageRequest := pagination.NewRequest(params.Cursor, params.Limit)
	page, err := s.services.Question.ListOverdue(ctx, actor, pageRequest)
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(view question.ThreadView) contract.OverdueThread {
		return contract.OverdueThread{Thread: convertThread(view, actor.UserID), InstructorPhone: view.InstructorPhone}
	})
	return contract.ListOverdueThreads200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) GetThreadCounts(
	ctx context.Context, _ contract.GetThreadCountsRequestObject,
) (contract.GetThreadCountsResponseObject, error) {
	counts, err := s.services.Question.GetCounts(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetThreadCounts200JSONResponse{UnreadCount: counts.UnreadCount, InboxCount: counts.InboxCount}, nil
}

func convertThreadPage(page pagination.Page[question.ThreadView], readerID uuid.UUID) contract.ThreadPage {
	items := mapSlice(page.Items, func(view question.ThreadView) contract.Thread { return convertThread(view, readerID) })
	return contract.ThreadPage{Items: items, NextCursor: page.NextCursor}
}

func convertThread(view question.ThreadView, readerID uuid.UUID) contract.Thread {
	thread := contract.Thread{
		ID:            view.ID,
		CourseID:      view.CourseID,
		CourseTitle:   view.CourseTitle,
		Learner:       contract.Person{ID: view.LearnerID, Name: view.LearnerName},
		Instructor:    contract.Person{ID: view.InstructorID, Name: view.InstructorName},
		Status:        contract.ThreadStatus(view.Status),
		Excerpt:       view.Excerpt,
		IsUnread:      view.IsUnread(readerID),
		AskedAt:       view.AskedAt,
		DueAt:         view.DueAt,
		AnsweredAt:    view.AnsweredAt,
		LastMessageAt: view.LastMessageAt,
	}
	if view.LessonTitle != nil {
		thread.Lesson = &contract.ThreadLesson{
			ID:          *view.LessonID,
			Title:       *view.LessonTitle,
			Number:      view.LessonNumber,
			PositionSec: view.PositionSec,
		}
	}
	return thread
}
