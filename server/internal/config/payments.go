// Settings of purchases and payouts.

package config

// Payments holds the settings of purchases and payouts that every entry point needs.
type Payments struct{}
