// Package paymenttest is a Mobile Money provider that a test controls, with injected faults and crashes.
package paymenttest

import (
	"context"
	"encoding/json"
	"sync"

	"github.com/google/uuid"

	"ensigo/server/internal/payment"
)

// Transaction is a charge or a payout that the provider has accepted.
type Transaction struct {
	payment.Order
	Result payment.Result

	wasReportedMissing bool
}

// Provider implements payment.MomoGateway. A transaction stays pending until Complete.
//
// It is stricter than a real provider: it executes a repeated reference again, unless it has
// wrongly reported that reference as not found. So a needless resend shows as a second transaction.
type Provider struct {
	mutex     sync.Mutex
	nextFault Fault
	charges   []*Transaction
	payouts   []*Transaction
}

// CreateCharge implements payment.MomoGateway.
func (p *Provider) CreateCharge(_ context.Context, order payment.Order) (payment.Result, error) {
	return p.createTransaction(&p.charges, order)
}

// GetChargeStatus implements payment.MomoGateway.
func (p *Provider) GetChargeStatus(_ context.Context, _ payment.Network, reference uuid.UUID) (payment.Result, error) {
	return p.getStatus(&p.charges, reference)
}

// CreatePayout implements payment.MomoGateway.
func (p *Provider) CreatePayout(_ context.Context, order payment.Order) (payment.Result, error) {
	return p.createTransaction(&p.payouts, order)
}

// GetPayoutStatus implements payment.MomoGateway.
func (p *Provider) GetPayoutStatus(_ context.Context, _ payment.Network, reference uuid.UUID) (payment.Result, error) {
	return p.getStatus(&p.payouts, reference)
}

// VerifyCallback trusts any body that is a JSON payment.CallbackEvent.
func (p *Provider) VerifyCallback(callback payment.Callback) (payment.CallbackEvent, error) {
	var event payment.CallbackEvent
	return event, json.Unmarshal(callback.Body, &event)
}

// Complete ends the pending transactions that have reference. An empty failure moves the money.
func (p *Provider) Complete(reference uuid.UUID, failure payment.Failure) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, transactions := range [][]*Transaction{p.charges, p.payouts} {
		for _, transaction := range transactions {
			if transaction.Reference != reference || transaction.Result.IsFinal() {
				continue
			}
			transaction.Result = payment.Result{Status: payment.StatusSucceeded, AmountUgx: &transaction.AmountUgx}
			if failure != "" {
				transaction.Result = payment.NewFailedResult(failure)
			}
		}
	}
}

// CompleteAll ends every pending transaction.
func (p *Provider) CompleteAll(failure payment.Failure) {
	for _, transaction := range append(p.ListCharges(), p.ListPayouts()...) {
		p.Complete(transaction.Reference, failure)
	}
}

// ListCharges returns the accepted charges, oldest first.
func (p *Provider) ListCharges() []Transaction { return p.listTransactions(&p.charges) }

// ListPayouts returns the accepted payouts and refunds, oldest first.
func (p *Provider) ListPayouts() []Transaction { return p.listTransactions(&p.payouts) }

func (p *Provider) listTransactions(transactions *[]*Transaction) []Transaction {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	var copies []Transaction
	for _, transaction := range *transactions {
		copies = append(copies, *transaction)
	}
	return copies
}

func (p *Provider) createTransaction(transactions *[]*Transaction, order payment.Order) (payment.Result, error) {
	return p.runCall(func(fault Fault) payment.Result {
		existing := findTransaction(*transactions, order.Reference)
		if fault == FaultRefusal || (existing != nil && existing.wasReportedMissing) {
			return payment.NewFailedResult(payment.FailureAccountRestricted)
		}
		pending := payment.Result{Status: payment.StatusPending}
		*transactions = append(*transactions, &Transaction{Order: order, Result: pending})
		return pending
	})
}

func (p *Provider) getStatus(transactions *[]*Transaction, reference uuid.UUID) (payment.Result, error) {
	return p.runCall(func(fault Fault) payment.Result {
		transaction := findTransaction(*transactions, reference)
		if transaction == nil {
			return payment.Result{Status: payment.StatusNotFound}
		}
		if fault == FaultStaleQuery {
			transaction.wasReportedMissing = true
			return payment.Result{Status: payment.StatusNotFound}
		}
		return transaction.Result
	})
}

func findTransaction(transactions []*Transaction, reference uuid.UUID) *Transaction {
	for _, transaction := range transactions {
		if transaction.Reference == reference {
			return transaction
		}
	}
	return nil
}
