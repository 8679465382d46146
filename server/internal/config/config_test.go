package config_test

import (
	"bytes"
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/dev/standin"
	"ensigo/server/internal/config"
)

func TestEveryMissingSettingIsNamed(t *testing.T) {
	_, err := config.Parse[config.Config](map[string]string{"SESSION_SECRET": ""})

	for _, expected := range []string{"DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "SESSION_SECRET", "URL_SIGNING_SECRET"} {
		assert.ErrorContains(t, err, expected)
	}
}

func TestInvalidSettingIsNamedWithoutItsValue(t *testing.T) {
	for name, value := range map[string]string{
		"SESSION_SECRET":      "short-secret",
		"PUBLIC_URL":          "https://api.example.org/",
		"TRUSTED_PROXIES":     "10.0.0.0/8,proxy.internal",
		"MINIMUM_APP_VERSION": "latest",
	} {
		_, err := standin.LoadConfig("https://api.example.org", map[string]string{name: value})

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), value)
	}
}

func TestSettingOfTheWrongTypeIsNamed(t *testing.T) {
	_, err := standin.LoadConfig("https://api.example.org", map[string]string{"CODES_PER_HOUR": "many"})

	assert.ErrorContains(t, err, "CODES_PER_HOUR")
}

func TestExampleFileListsEverySettingWithItsDefault(t *testing.T) {
	example, err := os.ReadFile("../../../.env.example")
	require.NoError(t, err)
	settings, err := env.GetFieldParams(&struct {
		config.Config
		config.S3
		config.Momo
		config.MessagingAdapters
	}{})
	require.NoError(t, err)

	for _, setting := range settings {
		expected := "\n#" + setting.Key + "=" + setting.DefaultValue + "\n"
		if setting.NotEmpty {
			expected = "\n" + setting.Key + "="
		}
		assert.True(t, bytes.Contains(example, []byte(expected)), ".env.example lacks %q", expected)
	}
}
