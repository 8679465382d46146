package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/phone"
)

func TestEverySpellingParsesToOneNumber(t *testing.T) {
	for _, input := range []string{
		"0772 123456", "772123456", "256772123456", "+256772123456", "+256 (0) 772-123-456", "00256772123456",
		"2560772123456", "(+256) 772.123.456", "\u202a+256\u00a0772\u2011123\u202f456\u202c", "\u200e0772123456\n",
	} {
		actual, err := phone.Parse("phone", input)

		require.NoError(t, err, input)
		assert.Equal(t, "+256772123456", actual, input)
	}
}

func TestNationalNumberMayStartWithTheCountryCodeDigits(t *testing.T) {
	actual, err := phone.Parse("phone", "256123456")

	require.NoError(t, err)
	assert.Equal(t, "+256256123456", actual)
}

func TestInvalidNumberNamesItsCause(t *testing.T) {
	for input, expected := range map[string]string{
		"":               phone.CodeTooShort,
		"077212345":      phone.CodeTooShort,
		"+25677212345":   phone.CodeTooShort,
		"25677212345":    phone.CodeTooShort,
		"07721234567":    phone.CodeTooLong,
		"+2567721234567": phone.CodeTooLong,
		"+254712345678":  phone.CodeForeign,
		"00254712345678": phone.CodeForeign,
		"254712345678":   phone.CodeForeign,
		"0772I23456":     phone.CodeInvalid,
		"0772+123456":    phone.CodeInvalid,
	} {
		_, err := phone.Parse("payerPhone", input)

		var actual *apperror.Error
		require.ErrorAs(t, err, &actual, input)
		assert.Equal(t, "payerPhone", actual.FieldErrors[0].Field)
		assert.Equal(t, expected, actual.FieldErrors[0].Code, input)
	}
}

func FuzzParseReturnsAStableE164NumberOrAValidationError(f *testing.F) {
	for _, seed := range []string{"0772 123456", "+256 (0) 772-123-456", "00", "+", "\xff\x00", "+2560012345678"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		expected, err := phone.Parse("phone", input)
		if err != nil {
			require.ErrorIs(t, err, apperror.ErrValidation)
			return
		}
		require.Regexp(t, `^\+256[1-9]\d{8}$`, expected)
		actual, err := phone.Parse("phone", expected)
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
