//go:build integration

package kannel_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/kannel"
	"ensigo/server/internal/adapter/kannel/kanneltest"
)

const phone = "+256772123456"

func TestSendSms(t *testing.T) {
	for name, testCase := range map[string]struct{ text, expected string }{
		"GSM text arrives unchanged":      {`Togiwa "muntu" 100% & ey'e`, `text Togiwa "muntu" 100% & ey'e`},
		"text with ŋ arrives in UCS-2":    {"ŋa", "ucs-2 %01K%00a"},
		"an emoji arrives as a surrogate": {"🐔", "ucs-2 %D8%3D%DC%14"},
	} {
		t.Run(name, func(t *testing.T) {
			gateway := kanneltest.Start(t)

			require.NoError(t, kannel.New(gateway.Config).SendSms(t.Context(), phone, testCase.text))

			assert.Equal(t, []string{testCase.expected}, gateway.WaitForMessages(t, phone, 1))
		})
	}
}

func TestLongUCS2TextIsSplitAndNotTruncated(t *testing.T) {
	gateway := kanneltest.Start(t)

	require.NoError(t, kannel.New(gateway.Config).SendSms(t.Context(), phone, strings.Repeat("ŋ", 160)))

	assert.Equal(t, 160, strings.Count(strings.Join(gateway.WaitForMessages(t, phone, 3), ""), "%01K"))
}

func TestWrongPasswordIsAnErrorThatNamesTheCause(t *testing.T) {
	config := kanneltest.Start(t).Config
	config.Password = "wrong"

	err := kannel.New(config).SendSms(t.Context(), phone, "Hello")

	assert.ErrorContains(t, err, "Authorization failed")
}
