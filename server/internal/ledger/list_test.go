package ledger_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/ledger"
	"ensigo/server/internal/payment"
)

func (f fixture) listPayments(t *testing.T, filter ledger.Filter) []ledger.Payment {
	payments, err := ledger.ListPayments(t.Context(), f.DB, filter)
	require.NoError(t, err)
	return payments
}

func TestPaymentsAreFoundByPhoneInAnySpelling(t *testing.T) {
	f := newFixture(t)
	f.PayTwice(f.buyer, f.course)
	f.SellCourse(f.instructor, 5_000)

	require.Len(t, f.listPayments(t, ledger.Filter{Phone: "0770 000 001"}), 3)
}

func TestPaymentIsFoundByItsWholeOrShortReference(t *testing.T) {
	f := newFixture(t)
	expected := f.SellCourse(f.instructor, 5_000).Reference
	f.SellCourse(f.instructor, 5_000)

	shortForm := payment.FormatReference(expected)
	for _, text := range []string{expected.String(), shortForm, strings.ToLower(shortForm)} {
		actual := f.listPayments(t, ledger.Filter{Reference: text})
		require.Len(t, actual, 1)
		require.Equal(t, expected, actual[0].Reference)
	}
}

func TestInvalidReferenceNamesTheExpectedLength(t *testing.T) {
	_, err := ledger.ListPayments(t.Context(), newFixture(t).DB, ledger.Filter{Reference: "3F2A"})

	require.ErrorContains(t, err, "12 or 32 hexadecimal digits")
}

func TestUnresolvedFilterOmitsFinalPayments(t *testing.T) {
	f := newFixture(t)
	f.PayTwice(f.buyer, f.course)

	actual := f.listPayments(t, ledger.Filter{IsUnresolved: true})

	require.Len(t, actual, 1)
	require.Equal(t, "refund", actual[0].Kind)
}
