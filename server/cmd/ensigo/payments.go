// The production adapters for payments.

package main

import (
	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/adapter/airtel"
	"ensigo/server/internal/adapter/mtn"
	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
	"ensigo/server/internal/payment"
)

func newPaymentGateways(common config.Config, clock clockwork.Clock) (app.PaymentGateways, error) {
	settings, err := config.Parse[config.Momo](nil)
	if err != nil {
		return app.PaymentGateways{}, err
	}
	mtnGateway := mtn.NewGateway(mtn.Options{
		BaseURL:           settings.MTNBaseURL,
		TargetEnvironment: settings.MTNTargetEnvironment,
		Collection: mtn.Credentials{
			UserID:          settings.MTNCollectionUserID,
			APIKey:          settings.MTNCollectionAPIKey,
			SubscriptionKey: settings.MTNCollectionSubscriptionKey,
		},
		Disbursement: mtn.Credentials{
			UserID:          settings.MTNDisbursementUserID,
			APIKey:          settings.MTNDisbursementAPIKey,
			SubscriptionKey: settings.MTNDisbursementSubscriptionKey,
		},
		PublicURL:      common.PublicURL,
		CallbackSecret: common.URLSigningSecret,
		Timeout:        settings.Timeout,
	}, clock)
	airtelGateway := airtel.NewGateway(airtel.Options{
		BaseURL:      settings.AirtelBaseURL,
		ClientID:     settings.AirtelClientID,
		ClientSecret: settings.AirtelClientSecret,
		EncryptedPIN: settings.AirtelEncryptedPIN,
		Timeout:      settings.Timeout,
	}, clock)
	return app.PaymentGateways{
		Momo:              payment.Router{MTN: mtnGateway, Airtel: airtelGateway},
		MomoQueriesPerSec: settings.MaxQueriesPerSec,
	}, nil
}
