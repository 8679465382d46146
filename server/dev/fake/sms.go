// A notification.SmsSender that logs and keeps each message.

package fake

import (
	"context"
	"log/slog"
	"regexp"
	"slices"
	"time"
)

var codePattern = regexp.MustCompile(`^\d{6}\b`)

// Sms is one message that SmsSender accepted.
type Sms struct {
	Phone  string    `json:"phone"`
	Text   string    `json:"text"`
	SentAt time.Time `json:"sentAt"`
}

// SmsSender sends nothing. Its zero value is ready to use.
type SmsSender struct {
	recorder[Sms]
}

// SendSms logs text, which is how a developer reads a sign-in code.
func (s *SmsSender) SendSms(ctx context.Context, phone, text string) error {
	if err := s.record(Sms{Phone: phone, Text: text, SentAt: time.Now()}); err != nil {
		return err
	}
	slog.InfoContext(ctx, "fake SMS", "to", phone, "text", text)
	return nil
}

// ListMessages returns the messages to phone, newest first. The result is never nil.
func (s *SmsSender) ListMessages(phone string) []Sms {
	return slices.DeleteFunc(s.listRecords(), func(sms Sms) bool { return sms.Phone != phone })
}

// GetLatestCode returns the newest one-time code that was sent to phone, or "".
func (s *SmsSender) GetLatestCode(phone string) string {
	for _, sms := range s.ListMessages(phone) {
		if code := codePattern.FindString(sms.Text); code != "" {
			return code
		}
	}
	return ""
}
