// Wires sign-in, profiles and data deletion.

package app

import (
	"ensigo/server/internal/account"
	"ensigo/server/internal/deletion"
)

func (a *App) wireAccounts() {
	settings := a.Config.Accounts
	a.Account = &account.Service{
		DB:            a.DB,
		Clock:         a.Clock,
		Notifications: a.Notifications,
		Secret:        []byte(settings.SessionSecret),
		CodeLimits: account.CodeLimits{
			PerPhone: settings.CodesPerPhonePerHour, PerIP: settings.CodesPerIPPerHour, Total: settings.CodesPerHour,
		},
	}
	a.addTasks(a.Account.ListTasks())
}

func (a *App) wireDeletion() {
	a.Deletion = &deletion.Service{DB: a.DB, Media: a.Media}
}
