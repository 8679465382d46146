// The message model, its validation and its queries.

package question

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/usertext"
)

// Message has text, a photo or both.
type Message struct {
	ID       uuid.UUID
	ThreadID uuid.UUID
	Sequence int
	SenderID uuid.UUID
	Text     string
	PhotoID  *uuid.UUID
	Photo    *media.Photo
	SentAt   time.Time
}

// MessageInput is a new message. The client generates ID, so that a retry creates nothing.
type MessageInput struct {
	ID      uuid.UUID
	Text    string
	PhotoID *uuid.UUID
}

type messageKey struct {
	Sequence int `json:"s"`
}

// ListMessages returns the messages of a thread that actor may read, newest first.
func (s *Service) ListMessages(
	ctx context.Context, actor account.Actor, threadID uuid.UUID, request pagination.Request,
) (pagination.Page[Message], error) {
	var page pagination.Page[Message]
	key, hasCursor, err := pagination.DecodeCursor[messageKey](request)
	if err != nil {
		return page, err
	}
	var thread Thread
	if err := s.DB.WithContext(ctx).Take(&thread, "id = ?", threadID).Error; err != nil {
		return page, database.MapNotFound(err)
	}
	if err := thread.authorizeRead(actor, s.Clock.Now()); err != nil {
		return page, err
	}

	query := s.DB.WithContext(ctx).Joins("Photo").Where("messages.thread_id = ?", threadID)
	if hasCursor {
		query = query.Where("messages.sequence < ?::bigint", key.Sequence)
	}
	var messages []Message
	if err := query.Order("messages.sequence DESC").Limit(request.GetQueryLimit()).Find(&messages).Error; err != nil {
		return page, err
	}
	return pagination.NewPage(messages, request, func(message Message) messageKey { return messageKey{message.Sequence} })
}

func newMessage(actor account.Actor, threadID uuid.UUID, input MessageInput) (Message, error) {
	text := usertext.CleanMultiline(input.Text)
	if text == "" && input.PhotoID == nil {
		return Message{}, apperror.NewFieldError("text", "required", "must not be blank when there is no photo")
	}
	message := Message{ID: input.ID, ThreadID: threadID, SenderID: actor.UserID, Text: text, PhotoID: input.PhotoID}
	return message, usertext.CheckLength("text", text, usertext.MaxMessageLength)
}

// insertMessage stores message as the last message of thread.
func insertMessage(tx *gorm.DB, thread Thread, message Message) error {
	if message.PhotoID != nil {
		if _, err := media.RequireOwnPhotos(tx, "photoId", message.SenderID, media.PurposeMessage, *message.PhotoID); err != nil {
			return err
		}
	}
	message.Sequence, message.SentAt = thread.LastSequence, thread.LastMessageAt
	return mapIDConflict(tx.Create(&message).Error)
}
