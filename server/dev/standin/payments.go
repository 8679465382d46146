// The fake Mobile Money gateway.

package standin

import (
	"context"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/app"
)

const fakeMomoQueriesPerSec = 10_000

// PaymentStandIns replace MTN and Airtel.
type PaymentStandIns struct {
	Momo *fake.MomoGateway
}

func (s *Set) addPayments(options Options) {
	s.Momo = fake.NewMomoGateway(options.Clock, options.Config.PublicURL)
	s.Gateways.PaymentGateways = app.PaymentGateways{Momo: s.Momo, MomoQueriesPerSec: fakeMomoQueriesPerSec}
	s.Loops = append(s.Loops, func(ctx context.Context) error {
		s.Momo.Run(ctx)
		return nil
	})
}
