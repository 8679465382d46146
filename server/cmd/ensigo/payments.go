// The production adapters and the operator commands for payments.

package main

import (
	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

func newPaymentGateways(config.Config, clockwork.Clock) (app.PaymentGateways, error) {
	return app.PaymentGateways{}, nil
}

func listPaymentCommands() []command {
	return nil
}
