// Handlers of the messages in a thread.

package httpapi

import (
	"context"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/question"
)

func (s *Server) ListMessages(
	ctx context.Context, request contract.ListMessagesRequestObject,
) (contract.ListMessagesResponseObject, error) {
	params := request.Params
	pageRequest := pagination.NewRequest(params.Cursor, params.Limit)
	page, err := s.services.Question.ListMessages(ctx, getActor(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListMessages200JSONResponse{Items: mapSlice(page.Items, s.convertMessage), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateMessage(
	ctx context.Context, request contract.CreateMessageRequestObject,
) (contract.CreateMessageResponseObject, error) {
	message, err := s.services.Question.CreateMessage(ctx, getActor(ctx), request.ID, convertMessageInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.CreateMessage201JSONResponse(s.convertMessage(message)), nil
}

func (s *Server) SetThreadReadPosition(
	ctx context.Context, request contract.SetThreadReadPositionRequestObject,
) (contract.SetThreadReadPositionResponseObject, error) {
	err := s.services.Question.SetReadPosition(ctx, getActor(ctx), request.ID, request.Body.Sequence)
	return contract.SetThreadReadPosition204Response{}, err
}

func convertMessageInput(request contract.MessageRequest) question.MessageInput {
	return question.MessageInput{ID: request.ID, Text: request.Text, PhotoID: request.PhotoID}
}

func (s *Server) convertMessage(message question.Message) contract.Message {
	return contract.Message{
		ID:       message.ID,
		ThreadID: message.ThreadID,
		Sequence: message.Sequence,
		SenderID: message.SenderID,
		Text:     message.Text,
		Photo:    mapOptional(message.Photo, s.convertPhoto),
		SentAt:   message.SentAt,
	}
}
