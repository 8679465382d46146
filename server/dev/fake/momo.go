// A Mobile Money provider whose behaviour depends on the last four digits of the wallet's number.

package fake

import (
	"context"
	"crypto/rand"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/payment"
)

// The times from a charge to its result.
const (
	ChargeDelay     = 2 * time.Second
	LateChargeDelay = 3*time.Minute + 20*time.Second
	PromptTimeout   = 5 * time.Minute
)

// payerBehavior is what a charge does. An empty failure means that the payer is debited.
type payerBehavior struct {
	delay       time.Duration
	failure     payment.Failure
	hasCallback bool
}

const failingSuffix = "0001"

var payerBehaviorsBySuffix = map[string]payerBehavior{
	failingSuffix: {delay: ChargeDelay, failure: payment.FailureInsufficientFunds, hasCallback: true},
	"0002":        {delay: PromptTimeout, failure: payment.FailureApprovalTimeout},
	"0003":        {delay: LateChargeDelay, hasCallback: true},
	"0004":        {delay: ChargeDelay},
}

type charge struct {
	order         payment.Order
	result        payment.Result
	completesAt   time.Time
	needsCallback bool
}

// MomoGateway implements payment.MomoGateway in memory.
type MomoGateway struct {
	clock         clockwork.Clock
	publicURL     string
	signingSecret []byte

	mutex       sync.Mutex
	charges     map[uuid.UUID]*charge
	payouts     map[uuid.UUID]payment.Result
	sentPayouts []payment.Order
}

// NewMomoGateway returns a gateway that sends its callbacks to the API at publicURL.
func NewMomoGateway(clock clockwork.Clock, publicURL string) *MomoGateway {
	return &MomoGateway{
		clock:         clock,
		publicURL:     publicURL,
		signingSecret: []byte(rand.Text()),
		charges:       map[uuid.UUID]*charge{},
		payouts:       map[uuid.UUID]payment.Result{},
	}
}

// CreateCharge starts the behaviour of the payer's number. Any other number succeeds after ChargeDelay.
func (g *MomoGateway) CreateCharge(_ context.Context, order payment.Order) (payment.Result, error) {
	behavior, found := payerBehaviorsBySuffix[order.Phone[len(order.Phone)-4:]]
	if !found {
		behavior = payerBehavior{delay: ChargeDelay, hasCallback: true}
	}
	result := newSucceededResult(order)
	if behavior.failure != "" {
		result = payment.NewFailedResult(behavior.failure)
	}

	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.charges[order.Reference] = &charge{
		order:         order,
		result:        result,
		completesAt:   g.clock.Now().Add(behavior.delay),
		needsCallback: behavior.hasCallback,
	}
	return payment.Result{Status: payment.StatusPending, ProviderRef: result.ProviderRef}, nil
}

// GetChargeStatus returns the result of a charge once its delay has passed.
func (g *MomoGateway) GetChargeStatus(_ context.Context, _ payment.Network, reference uuid.UUID) (payment.Result, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	charge, found := g.charges[reference]
	switch {
	case !found:
		return payment.Result{Status: payment.StatusNotFound}, nil
	case g.clock.Now().Before(charge.completesAt):
		return payment.Result{Status: payment.StatusPending}, nil
	}
	return charge.result, nil
}

// CreatePayout pays at once, except to a number ending in 0001, which has no wallet.
func (g *MomoGateway) CreatePayout(_ context.Context, order payment.Order) (payment.Result, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if _, isDuplicate := g.payouts[order.Reference]; isDuplicate {
		return payment.Result{Status: payment.StatusPending}, nil
	}
	if strings.HasSuffix(order.Phone, failingSuffix) {
		g.payouts[order.Reference] = payment.NewFailedResult(payment.FailureAccountNotFound)
	} else {
		g.payouts[order.Reference] = newSucceededResult(order)
		g.sentPayouts = append(g.sentPayouts, order)
	}
	return g.payouts[order.Reference], nil
}

// GetPayoutStatus returns the result of a payout.
func (g *MomoGateway) GetPayoutStatus(_ context.Context, _ payment.Network, reference uuid.UUID) (payment.Result, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if result, found := g.payouts[reference]; found {
		return result, nil
	}
	return payment.Result{Status: payment.StatusNotFound}, nil
}

// CountCharges returns the number of prompts that payers have received.
func (g *MomoGateway) CountCharges() int {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return len(g.charges)
}

// ListSentPayouts returns the payouts and refunds that reached a wallet, oldest first.
func (g *MomoGateway) ListSentPayouts() []payment.Order {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return append([]payment.Order{}, g.sentPayouts...)
}

func newSucceededResult(order payment.Order) payment.Result {
	return payment.Result{
		Status:      payment.StatusSucceeded,
		ProviderRef: "FAKE-" + order.Reference.String()[:8],
		AmountUgx:   &order.AmountUgx,
	}
}
