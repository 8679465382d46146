// Package fake implements the server's gateways in memory, for the dev server and tests.
package fake

import (
	"context"
	"log/slog"

	"ensigo/server/internal/notification"
)

// MailSender logs and keeps each email, and sends nothing. Its zero value is ready to use.
type MailSender struct {
	recorder[notification.Mail]
}

// SendMail logs mail.
func (s *MailSender) SendMail(ctx context.Context, mail notification.Mail) error {
	if err := s.record(mail); err != nil {
		return err
	}
	slog.InfoContext(ctx, "fake email", "to", mail.To, "subject", mail.Subject, "body", mail.Body)
	return nil
}

// ListMail returns every email, newest first.
func (s *MailSender) ListMail() []notification.Mail {
	return s.listRecords()
}
