// Airtel's response codes, mapped to the causes that the app explains.

package airtel

import "ensigo/server/internal/payment"

const (
	chargePrefix = "DP00800001"
	payoutPrefix = "DP00900001"
)

var failuresByCode = map[string]payment.Failure{
	chargePrefix + "002": payment.FailureWrongPIN,
	chargePrefix + "003": payment.FailureLimitReached,
	chargePrefix + "004": payment.FailureLimitReached,
	chargePrefix + "005": payment.FailureApprovalTimeout,
	chargePrefix + "007": payment.FailureInsufficientFunds,
	chargePrefix + "008": payment.FailureDeclined,
	chargePrefix + "009": payment.FailureUnknown,
	chargePrefix + "010": payment.FailureAccountRestricted,
	chargePrefix + "029": payment.FailureApprovalTimeout,

	payoutPrefix + "003": payment.FailureLimitReached,
	payoutPrefix + "004": payment.FailureLimitReached,
	payoutPrefix + "005": payment.FailureUnknown,
	// 007 and 010 are about the merchant's wallet, which the payee cannot fix.
	payoutPrefix + "007": payment.FailureProviderUnavailable,
	payoutPrefix + "009": payment.FailureAccountNotFound,
	payoutPrefix + "010": payment.FailureProviderUnavailable,
	payoutPrefix + "012": payment.FailureAccountNotFound,
	payoutPrefix + "013": payment.FailureAccountRestricted,
}

var notFoundCodes = []string{chargePrefix + "025", payoutPrefix + "015"}

// configurationCodes report a missing wallet or route, a wrong merchant PIN, or a required signature.
var configurationCodes = []string{
	"ROUTER001", "ROUTER005", "ROUTER006", "ROUTER114", "ROUTER115", "ROUTER116",
	chargePrefix + "026", payoutPrefix + "016",
}
