package logging_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/logging"
)

func logError(t *testing.T, text string) string {
	t.Helper()
	var output bytes.Buffer
	logging.NewJSONLogger(&output, slog.LevelInfo).Error("failure", "error", errors.New(text))
	var record struct{ Error string }
	require.NoError(t, json.Unmarshal(output.Bytes(), &record))
	return record.Error
}

func TestErrorTextLosesPhoneNumbersTokensAndURLQueries(t *testing.T) {
	for input, expected := range map[string]string{
		"payer +256772123456 or 0772123456 or 772123456":    "payer [redacted] or [redacted] or [redacted]",
		"token eyJhbGciOiJIUzI1NiJ9.eyJqdGkiOiJhIn0.c2ln-_": "token [redacted]",
		`Get "http://sms.test/send?text=123456": refused`:   `Get "http://sms.test/send?[redacted]": refused`,
	} {
		assert.Equal(t, expected, logError(t, input))
	}
}

func TestErrorTextKeepsIDsAndAmounts(t *testing.T) {
	expected := "purchase 0b0e0c9e-6c1d-4a8e-9f55-3d2f1a7b8c90 has amount 500000"

	assert.Equal(t, expected, logError(t, expected))
}
