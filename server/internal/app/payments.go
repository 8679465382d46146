// Wires purchases and payouts.

package app

// PaymentGateways move Mobile Money.
type PaymentGateways struct{}

func (a *App) wirePayments() {}
