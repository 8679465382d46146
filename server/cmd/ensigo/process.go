// Builds the application with the production adapters.

package main

import (
	"context"
	"errors"
	"os"

	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
	"ensigo/server/internal/database"
	"ensigo/server/internal/logging"
)

// withProcess adapts run to a command that needs the whole application.
func withProcess(run func(ctx context.Context, process *app.Process, arguments []string) error) commandFunc {
	return func(ctx context.Context, arguments []string) (err error) {
		process, err := openProcess(ctx)
		if err != nil {
			return err
		}
		defer func() { err = errors.Join(err, process.Close()) }()
		if err := database.CheckMigrations(ctx, process.DB); err != nil {
			return err
		}
		return run(ctx, process, arguments)
	}
}

// openProcess reports the invalid settings of all adapters together.
func openProcess(ctx context.Context) (*app.Process, error) {
	clock := clockwork.NewRealClock()
	settings, settingsError := config.Parse[config.Config](nil)
	media, mediaError := newMediaGateways()
	payments, paymentsError := newPaymentGateways(settings, clock)
	messaging, messagingError := newMessagingGateways()
	if err := errors.Join(settingsError, mediaError, paymentsError, messagingError); err != nil {
		return nil, err
	}

	logging.SetDefault(logging.NewJSONLogger(os.Stderr, settings.LogLevel))
	return app.Open(ctx, settings, clock, app.Gateways{
		MediaGateways: media, PaymentGateways: payments, MessagingGateways: messaging,
	})
}
