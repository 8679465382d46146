// Payments as a text table, for the operator commands.

package ledger

import (
	"cmp"
	"fmt"
	"io"
	"text/tabwriter"
	"time"
)

// WriteTable prints one line per payment, followed by one line per operator action.
func WriteTable(output io.Writer, payments ...Payment) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "REFERENCE\tKIND\tUGX\tNETWORK\tPHONE\tSTATUS\tFAILURE\tPROVIDER ID\tCREATED\tFINAL")
	for _, entry := range payments {
		settledAt := "no"
		if entry.SettledAt != nil {
			settledAt = entry.SettledAt.Format(time.RFC3339)
		}
		fmt.Fprintf(table, "%s\t%s\t%d\t%s\t%s\t%s\t%s\t%s\t%s\t%s\n",
			entry.Reference, entry.Kind, entry.AmountUgx, entry.Network, cmp.Or(entry.Phone, "erased"), entry.Status,
			cmp.Or(entry.Failure, "-"), cmp.Or(entry.ProviderRef, "-"), entry.CreatedAt.Format(time.RFC3339), settledAt)
	}
	for _, entry := range payments {
		for _, action := range entry.Actions {
			fmt.Fprintf(table, "%s: %s by %q at %s, note %q\n",
				action.Reference, action.Action, action.Operator, action.CreatedAt.Format(time.RFC3339), action.Note)
		}
	}
	if len(payments) == MaxListedPayments {
		fmt.Fprintf(table, "Only the newest %d payments are listed.\n", MaxListedPayments)
	}
	return table.Flush()
}
