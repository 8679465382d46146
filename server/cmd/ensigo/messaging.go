// The production adapters for SMS, push and email.

package main

import "ensigo/server/internal/app"

func newMessagingGateways() (app.MessagingGateways, error) {
	return app.MessagingGateways{}, nil
}
