// The settings of the dev server and the tests.

package standin

import (
	"ensigo/server/dev/devenv"
	"ensigo/server/internal/config"
)

// LoadConfig returns settings that need no set-up, with the non-empty values of overrides applied.
func LoadConfig(publicURL string, overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":       devenv.GetDatabaseURL(),
		"REDIS_URL":          devenv.GetRedisURL(),
		"PUBLIC_URL":         publicURL,
		"SESSION_SECRET":     "dev-session-secret-that-is-not-secret",
		"URL_SIGNING_SECRET": "dev-url-signing-secret-that-is-not-secret",
		"STAFF_EMAIL":        "staff@ensigo.example",
		"SUPPORT_EMAIL":      "support@ensigo.example",
		"SUPPORT_PHONE":      "+256700000000",
		"APP_DOWNLOAD_URL":   "https://ensigo.example/download",
		// Every local user shares one address.
		"CODES_PER_IP_PER_HOUR": "1000000",
		"CODES_PER_HOUR":        "1000000",
	}
	for name, value := range overrides {
		if value != "" {
			environment[name] = value
		}
	}
	return config.Parse[config.Config](environment)
}
