// Wires notifications, questions and realtime events.

package app

import (
	"github.com/prometheus/client_golang/prometheus"

	"ensigo/server/internal/notification"
	"ensigo/server/internal/question"
	"ensigo/server/internal/realtime"
)

// MessagingGateways deliver messages to users and staff.
type MessagingGateways struct {
	Sms  notification.SmsSender
	Push notification.PushSender
	Mail notification.MailSender
}

func (a *App) wireNotifications() {
	a.Notifications = &notification.Service{
		DB: a.DB, Clock: a.Clock, Sms: a.Gateways.Sms, Push: a.Gateways.Push, Mail: a.Gateways.Mail,
		StaffEmail: a.Config.Messaging.StaffEmail,
	}
	a.addTasks(a.Notifications.ListTasks())
}

func (a *App) wireQuestions() {
	a.Events = realtime.NewHub(a.Redis, a.Config.RedisNamespace, a.Account)
	a.apiLoops = append(a.apiLoops, a.Events.Run, a.Events.WatchSessions)
	a.Metrics.MustRegister(prometheus.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "ensigo_open_sockets", Help: "Authenticated WebSockets on this process."},
		func() float64 { return float64(a.Events.CountSockets()) }))

	a.Question = &question.Service{DB: a.DB, Clock: a.Clock, Events: a.Events, Notifications: a.Notifications}
	a.addTasks(a.Question.ListTasks())
}
