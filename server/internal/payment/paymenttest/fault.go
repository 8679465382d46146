// The faults that a Provider can inject into one call.

package paymenttest

import (
	"errors"
	"fmt"

	"ensigo/server/internal/payment"
)

// Fault is what goes wrong in a call. "Before" and "after" are relative to the provider acting on it.
type Fault string

// The faults. A crash is a panic with ErrInjected, which RecoverCrash turns into an error.
const (
	FaultNone          Fault = ""
	FaultUnsent        Fault = "unsent"
	FaultTimeoutBefore Fault = "timeout before"
	FaultTimeoutAfter  Fault = "timeout after"
	FaultCrashBefore   Fault = "crash before"
	FaultCrashAfter    Fault = "crash after"
	// FaultRefusal refuses an order in its response, and keeps no record of it.
	FaultRefusal Fault = "refusal"
	// FaultStaleQuery reports an existing reference as not found.
	FaultStaleQuery Fault = "stale query"
)

// ErrInjected is wrapped by every error that a Fault causes.
var ErrInjected = errors.New("injected fault")

// SetNextFault applies fault to the next call.
func (p *Provider) SetNextFault(fault Fault) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.nextFault = fault
}

// RecoverCrash runs action, which an injected crash stops like the end of its process.
func RecoverCrash(action func() error) (err error) {
	defer func() {
		value := recover()
		if crash, isError := value.(error); isError && errors.Is(crash, ErrInjected) {
			err = crash
		} else if value != nil {
			panic(value)
		}
	}()
	return action()
}

func (p *Provider) runCall(execute func(Fault) payment.Result) (payment.Result, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	fault := p.nextFault
	p.nextFault = FaultNone

	if fault == FaultTimeoutAfter || fault == FaultCrashAfter {
		execute(fault)
	}
	switch fault {
	case FaultUnsent:
		return payment.Result{}, fmt.Errorf("%w: %w", ErrInjected, payment.ErrUnsent)
	case FaultTimeoutBefore, FaultTimeoutAfter:
		return payment.Result{}, ErrInjected
	case FaultCrashBefore, FaultCrashAfter:
		panic(ErrInjected)
	default:
		return execute(fault), nil
	}
}
