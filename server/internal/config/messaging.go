// Settings of SMS, push and email.

package config

// Messaging holds the settings of SMS, push and email that every entry point needs.
type Messaging struct{}
