// Package signedurl signs and verifies URL paths with an HMAC and an expiry time.
package signedurl

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"net/url"
	"strconv"
	"time"
)

// Errors returned by Signer.VerifyQuery.
var (
	ErrInvalidSignature = errors.New("URL signature is missing or does not match the path and expiry")
	ErrExpired          = errors.New("signed URL has expired")
)

// Signer signs paths with one secret.
type Signer struct {
	secret []byte
}

// NewSigner returns a Signer that uses secret as its HMAC-SHA256 key.
func NewSigner(secret []byte) Signer {
	return Signer{secret: secret}
}

// SignPath returns path followed by a query that authorizes it until expiresAt.
func (s Signer) SignPath(path string, expiresAt time.Time) string {
	expires := strconv.FormatInt(expiresAt.Unix(), 10)
	query := url.Values{"expires": {expires}, "signature": {s.computeSignature(path, expires)}}
	return path + "?" + query.Encode()
}

// VerifyQuery checks that query authorizes path at the time now, and returns its expiry time.
func (s Signer) VerifyQuery(path string, query url.Values, now time.Time) (time.Time, error) {
	expires := query.Get("expires")
	expiresUnix, err := strconv.ParseInt(expires, 10, 64)
	if err != nil || !hmac.Equal([]byte(query.Get("signature")), []byte(s.computeSignature(path, expires))) {
		return time.Time{}, ErrInvalidSignature
	}
	expiresAt := time.Unix(expiresUnix, 0)
	if !now.Before(expiresAt) {
		return time.Time{}, ErrExpired
	}
	return expiresAt, nil
}

func (s Signer) computeSignature(path, expires string) string {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(expires + "\n" + path))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
