// Settings of purchases and payouts.

package config

import "time"

// Payments holds the settings of purchases and payouts that every entry point needs.
type Payments struct {
	// MaxPayoutUgx must fit the share of the highest price (375,000) beside a remainder under 5,000.
	MaxPayoutUgx int64 `env:"MAX_PAYOUT_UGX" envDefault:"1000000" validate:"min=380000"`
	// AreTransfersPaused stops payouts and refunds from being sent.
	AreTransfersPaused bool `env:"TRANSFERS_PAUSED" envDefault:"false"`
}

// Momo holds the settings of the MTN and Airtel adapters.
type Momo struct {
	Timeout time.Duration `env:"MOMO_TIMEOUT" envDefault:"12s" validate:"min=100ms,max=25s"`
	// MaxQueriesPerSec limits status queries to each provider, over all processes. MTN allows 10.
	MaxQueriesPerSec float64 `env:"MOMO_QUERIES_PER_SECOND" envDefault:"8" validate:"gt=0"`

	MTNBaseURL                     string `env:"MTN_BASE_URL,notEmpty" validate:"http_url,endsnotwith=/"`
	MTNTargetEnvironment           string `env:"MTN_TARGET_ENVIRONMENT" envDefault:"mtnuganda" validate:"oneof=mtnuganda sandbox"`
	MTNCollectionUserID            string `env:"MTN_COLLECTION_USER_ID,notEmpty"`
	MTNCollectionAPIKey            string `env:"MTN_COLLECTION_API_KEY,notEmpty"`
	MTNCollectionSubscriptionKey   string `env:"MTN_COLLECTION_SUBSCRIPTION_KEY,notEmpty"`
	MTNDisbursementUserID          string `env:"MTN_DISBURSEMENT_USER_ID,notEmpty"`
	MTNDisbursementAPIKey          string `env:"MTN_DISBURSEMENT_API_KEY,notEmpty"`
	MTNDisbursementSubscriptionKey string `env:"MTN_DISBURSEMENT_SUBSCRIPTION_KEY,notEmpty"`

	AirtelBaseURL      string `env:"AIRTEL_BASE_URL,notEmpty" validate:"http_url,endsnotwith=/"`
	AirtelClientID     string `env:"AIRTEL_CLIENT_ID,notEmpty"`
	AirtelClientSecret string `env:"AIRTEL_CLIENT_SECRET,notEmpty"`
	// AirtelEncryptedPIN is the disbursement PIN, encrypted with Airtel's RSA key. The minimum refuses a plain PIN.
	AirtelEncryptedPIN string `env:"AIRTEL_ENCRYPTED_PIN,notEmpty" validate:"base64,min=12"`
}
