// Package usertext normalizes text that users type or paste, and checks its length.
// It keeps every script and emoji, and escapes nothing: escaping belongs to the output format.
package usertext

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"ensigo/server/internal/apperror"
)

// Maximum lengths, in Unicode code points.
const (
	MaxNameLength        = 80
	MaxTitleLength       = 120
	MaxMessageLength     = 2000
	MaxDescriptionLength = 4000
)

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n")

// CleanLine returns input as one trimmed NFC line, with single spaces between words.
func CleanLine(input string) string {
	return strings.Join(strings.Fields(CleanMultiline(input)), " ")
}

// CleanMultiline returns input trimmed and in NFC, with \n line breaks and no control characters.
// Text with no visible character becomes empty.
func CleanMultiline(input string) string {
	text := strings.TrimSpace(norm.NFC.String(strings.Map(cleanRune, lineBreakReplacer.Replace(input))))
	if !strings.ContainsFunc(text, isVisible) {
		return ""
	}
	return text
}

// RequireLine returns CleanLine(input), or a validation error if that is empty or over maxLength.
func RequireLine(field, input string, maxLength int) (string, error) {
	return requireText(field, CleanLine(input), maxLength)
}

// RequireMultiline returns CleanMultiline(input), or a validation error if that is empty or over maxLength.
func RequireMultiline(field, input string, maxLength int) (string, error) {
	return requireText(field, CleanMultiline(input), maxLength)
}

// CheckLength returns a validation error that names field if text is over maxLength.
func CheckLength(field, text string, maxLength int) error {
	if utf8.RuneCountInString(text) > maxLength {
		return apperror.NewLimitError(field, "too_long", int64(maxLength))
	}
	return nil
}

func requireText(field, text string, maxLength int) (string, error) {
	if text == "" {
		return "", apperror.NewFieldError(field, "required", "must not be blank")
	}
	return text, CheckLength(field, text, maxLength)
}

// cleanRune keeps the zero-width joiners, which emoji sequences and some scripts need.
func cleanRune(r rune) rune {
	switch {
	case r == '\n':
		return r
	case unicode.IsSpace(r):
		return ' '
	case unicode.IsControl(r), unicode.Is(unicode.Bidi_Control, r), r == '\u200b', r == '\ufeff':
		return -1
	}
	return r
}

func isVisible(r rune) bool {
	return !unicode.IsSpace(r) && !unicode.In(r, unicode.Cf, unicode.Variation_Selector)
}
