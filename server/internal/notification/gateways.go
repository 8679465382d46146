// Package notification sends push, SMS and email messages.
//
// A message to a user goes through an outbox: a domain calls Schedule in its own transaction, and a
// background task delivers the row. One-time codes and staff email are sent directly.
package notification

import (
	"context"

	"github.com/google/uuid"
)

// SmsSender hands a text message to an SMS gateway.
type SmsSender interface {
	// SendSms returns nil once the gateway has accepted text for phone, which is in E.164 form.
	SendSms(ctx context.Context, phone, text string) error
}

// PushSender hands push notifications to a push service.
type PushSender interface {
	// SendPush sends push to each of tokens, and returns their results in the same order.
	SendPush(ctx context.Context, tokens []string, push Push) ([]PushResult, error)
	// GetReceipts returns the final results that are known so far, by ticket ID.
	GetReceipts(ctx context.Context, ticketIDs []string) (map[string]PushResult, error)
}

// MailSender sends plain-text email.
type MailSender interface {
	SendMail(ctx context.Context, mail Mail) error
}

// Push is the content of a push notification.
type Push struct {
	Title string
	Body  string
	Data  PushData
}

// PushData is the contract's NotificationData: it names the screen that a tap opens.
type PushData struct {
	Target string     `json:"target"`
	ID     *uuid.UUID `json:"id,omitempty"`
}

// PushStatus is what a push service did with the notification for one token.
type PushStatus int

// The statuses of a push.
const (
	// PushFailed may be temporary.
	PushFailed PushStatus = iota
	PushAccepted
	// PushTokenInvalid means that the token must not be used again.
	PushTokenInvalid
)

// PushResult is the outcome for one token.
type PushResult struct {
	Status PushStatus
	// TicketID identifies an accepted push in GetReceipts.
	TicketID string
	// ErrorCode is the service's name for a failure.
	ErrorCode string
}

// Mail is a plain-text email.
type Mail struct {
	To      string
	Subject string
	Body    string
}
