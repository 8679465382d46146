// The service, and the messages that it sends without the outbox.

package notification

import (
	"context"
	"strings"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
)

// Service delivers notifications through the gateways.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	Sms   SmsSender
	Push  PushSender
	Mail  MailSender
	// StaffEmail receives operational alerts.
	StaffEmail string
}

// CodePurpose is what a one-time code proves.
type CodePurpose string

// The purposes of a one-time code.
const (
	PurposeSignIn       CodePurpose = "sign_in"
	PurposePayoutNumber CodePurpose = "payout_number"
)

// SendCode sends a one-time code by SMS, in language ("en" or "lg"). The code is never stored.
func (s *Service) SendCode(ctx context.Context, phone, language string, purpose CodePurpose, code string) error {
	text := strings.ReplaceAll(codeTemplates[purpose].getText(language).body, "{code}", code)
	return s.Sms.SendSms(ctx, phone, text)
}

// SendStaffMail sends a plain-text email to StaffEmail.
func (s *Service) SendStaffMail(ctx context.Context, subject, body string) error {
	return s.Mail.SendMail(ctx, Mail{To: s.StaffEmail, Subject: subject, Body: body})
}
