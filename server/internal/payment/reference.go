// The short form of a reference, which a user can read out to support.

package payment

import (
	"strings"

	"github.com/google/uuid"
)

// FormatReference returns the first 12 hexadecimal digits of reference, such as 3F2A-9C1B-77D0.
func FormatReference(reference uuid.UUID) string {
	text := strings.ToUpper(reference.String())
	return text[:4] + "-" + text[4:13]
}
