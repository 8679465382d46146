// The production adapters for SMS, push and email.

package main

import (
	"ensigo/server/internal/adapter/expopush"
	"ensigo/server/internal/adapter/kannel"
	"ensigo/server/internal/adapter/smtp"
	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

func newMessagingGateways() (app.MessagingGateways, error) {
	settings, err := config.Parse[config.MessagingAdapters](nil)
	if err != nil {
		return app.MessagingGateways{}, err
	}
	mail, err := smtp.New(smtp.Config{
		Host: settings.SMTPHost, Port: settings.SMTPPort, Username: settings.SMTPUsername, Password: settings.SMTPPassword,
		From: settings.SMTPFrom, DisableTLS: settings.SMTPDisableTLS,
	})
	if err != nil {
		return app.MessagingGateways{}, err
	}
	sms := kannel.New(kannel.Config{
		URL: settings.KannelURL, Username: settings.KannelUsername, Password: settings.KannelPassword, From: settings.SmsSenderID,
	})
	return app.MessagingGateways{Sms: sms, Push: expopush.New(settings.ExpoPushURL, settings.ExpoAccessToken), Mail: mail}, nil
}
