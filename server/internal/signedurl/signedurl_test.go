package signedurl_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/signedurl"
)

var (
	signer    = signedurl.NewSigner([]byte("secret"))
	now       = time.Unix(1_800_000_000, 0)
	expiresAt = now.Add(time.Hour)
	signedURL = signer.SignPath("/media/a.jpg", expiresAt)
)

func verifyURL(t *testing.T, rawURL string, at time.Time) (time.Time, error) {
	t.Helper()
	parsed, err := url.Parse(rawURL)
	require.NoError(t, err)
	return signer.VerifyQuery(parsed.Path, parsed.Query(), at)
}

func TestSignedURLIsValidUntilItsExpiry(t *testing.T) {
	actual, err := verifyURL(t, signedURL, expiresAt.Add(-time.Second))

	require.NoError(t, err)
	require.Equal(t, expiresAt, actual)
}

func TestSignedURLIsRefusedAtItsExpiry(t *testing.T) {
	_, err := verifyURL(t, signedURL, expiresAt)

	require.ErrorIs(t, err, signedurl.ErrExpired)
}

func TestAlteredURLIsRefused(t *testing.T) {
	for name, alteredURL := range map[string]string{
		"other path":      strings.Replace(signedURL, "a.jpg", "b.jpg", 1),
		"later expiry":    strings.Replace(signedURL, "expires=18", "expires=19", 1),
		"short signature": signedURL[:len(signedURL)-1],
		"no query":        "/media/a.jpg",
		"other secret":    signedurl.NewSigner([]byte("other")).SignPath("/media/a.jpg", expiresAt),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := verifyURL(t, alteredURL, now)

			require.ErrorIs(t, err, signedurl.ErrInvalidSignature)
		})
	}
}

func FuzzVerifyQueryAcceptsOnlyTheSignedPathAndExpiry(f *testing.F) {
	path, rawQuery, _ := strings.Cut(signedURL, "?")
	f.Add(path, rawQuery)
	f.Add(path+"\n", "expires=99999999999999999999&signature=%00")
	f.Fuzz(func(t *testing.T, fuzzedPath, fuzzedQuery string) {
		query := (&url.URL{RawQuery: fuzzedQuery}).Query()

		actual, err := signer.VerifyQuery(fuzzedPath, query, now)

		if err == nil {
			require.Equal(t, path, fuzzedPath)
			require.Equal(t, expiresAt, actual)
		}
	})
}
