// Wires notifications, questions and realtime events.

package app

import "ensigo/server/internal/notification"

// MessagingGateways deliver messages to users and staff.
type MessagingGateways struct {
	Sms  notification.SmsSender
	Push notification.PushSender
	Mail notification.MailSender
}

func (a *App) wireNotifications() {
	a.Notifications = &notification.Service{
		DB: a.DB, Clock: a.Clock, Sms: a.Gateways.Sms, Push: a.Gateways.Push, Mail: a.Gateways.Mail,
	}
}

func (a *App) wireQuestions() {}
