// The fake Mobile Money gateway.

package standin

// PaymentStandIns replace MTN and Airtel.
type PaymentStandIns struct{}

func (s *Set) addPayments(Options) {}
