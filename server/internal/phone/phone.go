// Package phone converts the spellings of a Ugandan phone number to E.164.
package phone

import (
	"fmt"
	"strings"
	"unicode"

	"ensigo/server/internal/apperror"
)

const (
	countryCode        = "256"
	nationalDigitCount = 9
)

// Field error codes that Parse reports.
const (
	CodeInvalid  = "invalid"
	CodeTooShort = "phone_too_short"
	CodeTooLong  = "phone_too_long"
	CodeForeign  = "phone_foreign"
)

// Parse returns input as +256 followed by 9 digits. Its error is a validation error that names
// field and the cause, and never contains input.
func Parse(field, input string) (string, error) {
	digits, hasPlus := strings.CutPrefix(strings.Map(dropSeparator, input), "+")
	if strings.ContainsFunc(digits, func(r rune) bool { return r < '0' || r > '9' }) {
		return "", apperror.NewFieldError(field, CodeInvalid, "must contain only digits and separators")
	}

	digits, hasExitCode := strings.CutPrefix(digits, "00")
	// With no leading 0, a number of this length starts with a country code.
	isInternational := hasPlus || hasExitCode || (len(digits) >= len(countryCode)+nationalDigitCount && digits[0] != '0')
	if isInternational && len(digits) >= len(countryCode) && !strings.HasPrefix(digits, countryCode) {
		return "", apperror.NewFieldError(field, CodeForeign, "must have the country code +256")
	}
	if isInternational || len(digits) > nationalDigitCount {
		digits = strings.TrimPrefix(digits, countryCode)
	}

	national := strings.TrimPrefix(digits, "0")
	lengthMessage := fmt.Sprintf("must have %d digits after +256, not %d", nationalDigitCount, len(national))
	switch {
	case len(national) < nationalDigitCount:
		return "", apperror.NewFieldError(field, CodeTooShort, lengthMessage)
	case len(national) > nationalDigitCount:
		return "", apperror.NewFieldError(field, CodeTooLong, lengthMessage)
	case national[0] == '0':
		return "", apperror.NewFieldError(field, CodeInvalid, "must not start with 0 after +256")
	}
	return "+" + countryCode + national, nil
}

// GetNationalNumber returns the 9 digits that follow +256 in a number that Parse returned.
func GetNationalNumber(number string) string {
	return strings.TrimPrefix(number, "+"+countryCode)
}

// dropSeparator removes spaces, dashes, brackets, dots and the invisible marks in pasted text.
func dropSeparator(r rune) rune {
	if unicode.IsSpace(r) || unicode.In(r, unicode.Pd, unicode.Cf) || strings.ContainsRune("().", r) {
		return -1
	}
	return r
}
