// The fake SMS, push and email senders.

package standin

import (
	"ensigo/server/dev/fake"
	"ensigo/server/internal/app"
)

// MessagingStandIns keep the messages that would have been sent.
type MessagingStandIns struct {
	Sms  fake.SmsSender
	Push fake.PushSender
	Mail fake.MailSender
}

func (s *Set) addMessaging() {
	s.Gateways.MessagingGateways = app.MessagingGateways{Sms: &s.Sms, Push: &s.Push, Mail: &s.Mail}
}
