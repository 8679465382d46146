// The one_time_codes table, and how a code is generated, hashed and read from user input.

package account

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
	"ensigo/server/internal/notification"
)

const (
	codeDigitCount = 6
	codeValueCount = 1_000_000
	codeLifetime   = 10 * time.Minute
	// codeHashCost is the minimum because no cost protects a million values; the keyed digest does.
	codeHashCost = bcrypt.MinCost
)

type oneTimeCode struct {
	ID        uuid.UUID
	Phone     string
	Purpose   notification.CodePurpose
	CodeHash  string
	ClientIP  string
	CreatedAt time.Time
	ExpiresAt time.Time
	UsedAt    *time.Time
}

// generateCode returns a random code and the row that stores its hash.
func (s *Service) generateCode(
	phoneNumber string, purpose notification.CodePurpose, clientIP string,
) (oneTimeCode, string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return oneTimeCode{}, "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%0*d", codeDigitCount, value)
	hash, err := bcrypt.GenerateFromPassword(s.digestCode(code), codeHashCost)
	if err != nil {
		return oneTimeCode{}, "", fmt.Errorf("hash code: %w", err)
	}
	now := database.GetTimestamp(s.Clock)
	return oneTimeCode{
		ID: uuid.New(), Phone: phoneNumber, Purpose: purpose, CodeHash: string(hash), ClientIP: clientIP,
		CreatedAt: now, ExpiresAt: now.Add(codeLifetime),
	}, code, nil
}

func (s *Service) isMatchingCode(row oneTimeCode, code string) bool {
	return bcrypt.CompareHashAndPassword([]byte(row.CodeHash), s.digestCode(code)) == nil
}

// digestCode keys code with the server's secret, so that a copy of the database reveals no code.
func (s *Service) digestCode(code string) []byte {
	digest := hmac.New(sha256.New, s.Secret)
	digest.Write([]byte("one-time code " + code))
	return digest.Sum(nil)
}

// parseCode returns the digits of input, so that "123 456" and a pasted "123456." are accepted.
func parseCode(input string) (string, error) {
	code := strings.Map(func(r rune) rune {
		if r < '0' || r > '9' {
			return -1
		}
		return r
	}, input)
	switch {
	case len(code) < codeDigitCount:
		return "", apperror.NewLimitError("code", "too_short", codeDigitCount)
	case len(code) > codeDigitCount:
		return "", apperror.NewLimitError("code", "too_long", codeDigitCount)
	}
	return code, nil
}
