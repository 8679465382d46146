// Settings of sign-in and sessions.

package config

// Accounts holds the session secret and the limits on sign-in SMS.
type Accounts struct {
	SessionSecret        string `env:"SESSION_SECRET,notEmpty" validate:"min=32"`
	CodesPerPhonePerHour int    `env:"CODES_PER_PHONE_PER_HOUR" envDefault:"5" validate:"min=1"`
	CodesPerIPPerHour    int    `env:"CODES_PER_IP_PER_HOUR" envDefault:"200" validate:"min=1"`
	CodesPerHour         int    `env:"CODES_PER_HOUR" envDefault:"5000" validate:"min=1"`
}
