// Settings of SMS, push and email.

package config

// Messaging holds the settings of SMS, push and email that every entry point needs.
type Messaging struct {
	// StaffEmail receives the daily list of overdue questions, and payment alerts.
	StaffEmail string `env:"STAFF_EMAIL,notEmpty" validate:"email"`
}

// MessagingAdapters holds the settings of the production SMS, push and email adapters.
type MessagingAdapters struct {
	// KannelURL is the sendsms endpoint, such as http://127.0.0.1:13013/cgi-bin/sendsms.
	KannelURL      string `env:"KANNEL_URL,notEmpty" validate:"http_url"`
	KannelUsername string `env:"KANNEL_USERNAME,notEmpty"`
	KannelPassword string `env:"KANNEL_PASSWORD,notEmpty"`
	SmsSenderID    string `env:"SMS_SENDER_ID" envDefault:"Ensigo"`

	ExpoPushURL string `env:"EXPO_PUSH_URL" envDefault:"https://exp.host" validate:"http_url"`
	// ExpoAccessToken is needed only when the Expo project has push security on.
	ExpoAccessToken string `env:"EXPO_ACCESS_TOKEN"`

	SMTPHost     string `env:"SMTP_HOST,notEmpty"`
	SMTPPort     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	SMTPFrom     string `env:"SMTP_FROM,notEmpty" validate:"email"`
	// SMTPDisableTLS is for a relay on the same host.
	SMTPDisableTLS bool `env:"SMTP_DISABLE_TLS"`
}
