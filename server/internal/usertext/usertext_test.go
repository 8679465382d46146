package usertext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/usertext"
)

func TestCleanLineNormalizesPastedText(t *testing.T) {
	for input, expected := range map[string]string{
		"  Sarah \u00a0 Nakato\r\n": "Sarah Nakato",
		"\ufeff\u202eSarah\u200b":   "Sarah",
		"Rene\u0301e":               "Renée",
		"Sarah\tNakato\x07":         "Sarah Nakato",
	} {
		assert.Equal(t, expected, usertext.CleanLine(input))
	}
}

func TestCleanLineKeepsScriptsApostrophesAndEmoji(t *testing.T) {
	for _, expected := range []string{"Ŋŋoma Ng'ang'a", "مزارع", "👩‍🌾 ❤️", "<b>50% & more</b>"} {
		assert.Equal(t, expected, usertext.CleanLine(expected))
	}
}

func TestCleanMultilineKeepsLineBreaks(t *testing.T) {
	assert.Equal(t, "Feed\n\nWater", usertext.CleanMultiline("\n Feed\r\n\r\nWater \n"))
}

func TestInvisibleTextIsBlank(t *testing.T) {
	_, err := usertext.RequireLine("name", " \u200d\u2060\ufe0f ", usertext.MaxNameLength)

	assert.ErrorContains(t, err, "name: must not be blank")
}

func TestLengthCountsCharactersAndNotBytes(t *testing.T) {
	_, err := usertext.RequireLine("name", strings.Repeat("ŋ", 80), usertext.MaxNameLength)
	require.NoError(t, err)

	_, err = usertext.RequireLine("name", strings.Repeat("ŋ", 81), usertext.MaxNameLength)
	assert.ErrorContains(t, err, "name: too_long")
}
