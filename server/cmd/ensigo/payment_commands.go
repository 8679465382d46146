// The operator commands for payments.

package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/google/uuid"

	"ensigo/server/internal/app"
	"ensigo/server/internal/ledger"
	"ensigo/server/internal/payment"
)

func listPaymentCommands() []command {
	return []command{
		{name: "audit-ledger", summary: "Check the ledger's invariants", run: withProcess(auditLedger)},
		{
			name: "list-payments", parameters: []string{"unresolved"},
			summary: "List the payments with no final result", run: withProcess(listPayments),
		},
		{
			name: "list-payments", parameters: []string{"phone|reference", "VALUE"},
			summary: "Find payments", run: withProcess(listPayments),
		},
		{
			name: "recheck-payment", parameters: []string{"REFERENCE", "OPERATOR"},
			summary: "Query the provider now", run: withProcess(recheckPayment),
		},
		{
			name: "resolve-payment", parameters: []string{"REFERENCE", "succeeded|failed", "OPERATOR", "NOTE"},
			summary: "Record a confirmed outcome", run: withProcess(resolvePayment),
		},
	}
}

func auditLedger(ctx context.Context, process *app.Process, _ []string) error {
	violations, err := ledger.Audit(ctx, process.DB)
	if err != nil {
		return err
	}
	for _, violation := range violations {
		fmt.Printf("%s violates: %s\n", violation.Subject, violation.Invariant)
	}
	if len(violations) > 0 {
		return fmt.Errorf("violation count is %d", len(violations))
	}
	fmt.Println("The ledger is consistent.")
	return nil
}

func listPayments(ctx context.Context, process *app.Process, arguments []string) error {
	var filter ledger.Filter
	hasValue := len(arguments) == 2 && arguments[1] != ""
	switch {
	case arguments[0] == "unresolved" && !hasValue:
		filter.IsUnresolved = true
	case arguments[0] == "phone" && hasValue:
		filter.Phone = arguments[1]
	case arguments[0] == "reference" && hasValue:
		filter.Reference = arguments[1]
	default:
		return errors.New(`the filter must be "unresolved", "phone VALUE" or "reference VALUE"`)
	}
	payments, err := ledger.ListPayments(ctx, process.DB, filter)
	if err != nil {
		return err
	}
	return ledger.WriteTable(os.Stdout, payments...)
}

func recheckPayment(ctx context.Context, process *app.Process, arguments []string) error {
	reference, err := parseWholeReference(arguments[0])
	if err != nil {
		return err
	}
	entry, err := process.NewLedger().RecheckPayment(ctx, arguments[1], reference)
	if err != nil {
		return err
	}
	return ledger.WriteTable(os.Stdout, entry)
}

func resolvePayment(ctx context.Context, process *app.Process, arguments []string) error {
	reference, err := parseWholeReference(arguments[0])
	if err != nil {
		return err
	}
	resolution := ledger.Resolution{
		Reference: reference, Outcome: payment.Status(arguments[1]), Operator: arguments[2], Note: arguments[3],
	}
	entry, err := process.NewLedger().ResolvePayment(ctx, resolution)
	if err != nil {
		return err
	}
	return ledger.WriteTable(os.Stdout, entry)
}

func parseWholeReference(text string) (uuid.UUID, error) {
	reference, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, fmt.Errorf("REFERENCE must be the whole UUID that list-payments prints: %w", err)
	}
	return reference, nil
}
