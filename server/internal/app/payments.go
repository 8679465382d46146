// Wires purchases, payouts and the ledger.

package app

import (
	"ensigo/server/internal/ledger"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/purchase"
)

// PaymentGateways move Mobile Money.
type PaymentGateways struct {
	Momo payment.MomoGateway
	// MomoQueriesPerSec is the rate of status queries that each provider allows.
	MomoQueriesPerSec float64
}

func (a *App) wirePayments() {
	gateway := payment.LimitQueryRate(a.Gateways.Momo, a.DB, a.Gateways.MomoQueriesPerSec)
	a.Purchase = &purchase.Service{DB: a.DB, Clock: a.Clock, Gateway: gateway}
	a.Payout = &payout.Service{
		DB:           a.DB,
		Clock:        a.Clock,
		Gateway:      gateway,
		MaxPayoutUgx: a.Config.Payments.MaxPayoutUgx,
		IsPaused:     a.Config.Payments.AreTransfersPaused,
	}
	a.addTasks(a.Purchase.ListTasks())
	a.addTasks(a.Payout.ListTasks())
	a.addTasks(a.NewLedger().ListTasks())
}

// NewLedger returns the service behind staff alerts and the operator commands.
func (a *App) NewLedger() *ledger.Service {
	return &ledger.Service{DB: a.DB, Purchase: a.Purchase, Payout: a.Payout, Notification: a.Notifications}
}
