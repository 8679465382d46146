// The short form of a reference, which a user can read out to support.

package payment

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
)

const (
	digitCount      = 32
	shortDigitCount = 12
)

// FormatReference returns the first 12 hexadecimal digits of reference, such as 3F2A-9C1B-77D0.
func FormatReference(reference uuid.UUID) string {
	text := strings.ToUpper(reference.String())
	return text[:4] + "-" + text[4:13]
}

// ParseReference returns the range of references that text matches: a whole reference,
// with or without hyphens, or the short form of FormatReference.
func ParseReference(text string) (first, last uuid.UUID, err error) {
	digits := strings.NewReplacer("-", "", " ", "").Replace(text)
	var firstPadding, lastPadding string
	if len(digits) == shortDigitCount {
		firstPadding = strings.Repeat("0", digitCount-shortDigitCount)
		lastPadding = strings.Repeat("f", digitCount-shortDigitCount)
	}
	if first, err = uuid.Parse(digits + firstPadding); err != nil {
		return first, last, fmt.Errorf("reference %q must have %d or %d hexadecimal digits", text, shortDigitCount, digitCount)
	}
	last, err = uuid.Parse(digits + lastPadding)
	return first, last, err
}
