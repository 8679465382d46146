// Builders of question threads.

package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"ensigo/server/internal/contract"
)

// NewMessageRequest returns a message with a new ID.
func NewMessageRequest(text string) contract.MessageRequest {
	return contract.MessageRequest{ID: uuid.New(), Text: text}
}

// NewThreadRequest returns a valid question with new IDs.
func NewThreadRequest(courseID uuid.UUID) contract.ThreadRequest {
	return contract.ThreadRequest{ID: uuid.New(), CourseID: courseID, Message: NewMessageRequest("Is the brooder too cold?")}
}

// GetThreadPath returns the API path of thread.
func GetThreadPath(thread contract.Thread) string {
	return "/threads/" + thread.ID.String()
}

// AskQuestion creates a thread in a course that u owns.
func (u User) AskQuestion(courseID uuid.UUID) contract.Thread {
	u.T.Helper()
	return Decode[contract.Thread](u.Post("/threads", NewThreadRequest(courseID)), http.StatusCreated)
}

// SendMessage adds a message to thread.
func (u User) SendMessage(thread contract.Thread, text string) contract.Message {
	u.T.Helper()
	return Decode[contract.Message](u.Post(GetThreadPath(thread)+"/messages", NewMessageRequest(text)), http.StatusCreated)
}
