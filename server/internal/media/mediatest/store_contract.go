// The tests that every media.Store must pass.

package mediatest

import (
	"crypto/rand"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/media"
)

const objectContent = "0123456789"

// storeFixture is a store that holds objectContent at key, under a prefix that is unique to one test.
type storeFixture struct {
	store  media.Store
	prefix string
	key    string
}

var storeContract = map[string]func(*testing.T, storeFixture){
	"OpenObject returns the stored content": func(t *testing.T, f storeFixture) {
		require.Equal(t, objectContent, string(ReadObject(t, f.store, f.key)))
	},
	"OpenObject reports a missing key": func(t *testing.T, f storeFixture) {
		f.requireMissing(t, f.prefix+"/missing")
	},
	"PutObject replaces an object": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.store.PutObject(t.Context(), f.key, strings.NewReader("new")))

		require.Equal(t, "new", string(ReadObject(t, f.store, f.key)))
	},
	"DeleteObjects deletes nested objects": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.store.DeleteObjects(t.Context(), f.prefix))

		f.requireMissing(t, f.key)
	},
	"DeleteObjects keeps a key that only starts with the same characters": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.store.DeleteObjects(t.Context(), f.prefix[:len(f.prefix)-1]))

		require.Equal(t, objectContent, string(ReadObject(t, f.store, f.key)))
	},
	"SignURL is reproducible": func(t *testing.T, f storeFixture) {
		signedAt := time.Now().Add(-time.Minute)
		expected := f.signURL(t, signedAt)

		require.Equal(t, expected, f.signURL(t, signedAt))
	},
	"a signed URL serves the object with its content type": func(t *testing.T, f storeFixture) {
		actual := FetchURL(t, f.signURL(t, time.Now()), nil)

		require.Equal(t, objectContent, string(actual.Body))
		require.Equal(t, "video/mp4", actual.Header.Get("Content-Type"))
	},
	"a signed URL serves a byte range": func(t *testing.T, f storeFixture) {
		actual := FetchURL(t, f.signURL(t, time.Now()), http.Header{"Range": {"bytes=2-4"}})

		require.Equal(t, http.StatusPartialContent, actual.StatusCode)
		require.Equal(t, "bytes 2-4/10", actual.Header.Get("Content-Range"))
		require.Equal(t, "234", string(actual.Body))
	},
	"an expired URL is refused": func(t *testing.T, f storeFixture) {
		requireForbidden(t, f.signURL(t, time.Now().Add(-2*time.Hour)))
	},
	"a URL with an altered key is refused": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.store.PutObject(t.Context(), f.prefix+"/nested/other.mp4", strings.NewReader("other")))

		requireForbidden(t, strings.Replace(f.signURL(t, time.Now()), "video.mp4", "other.mp4", 1))
	},
	"a URL without its signature is refused": func(t *testing.T, f storeFixture) {
		unsignedURL, _, _ := strings.Cut(f.signURL(t, time.Now()), "?")

		requireForbidden(t, unsignedURL)
	},
}

// RunStoreContract runs the contract against store, whose URLs must expire on real time.
func RunStoreContract(t *testing.T, store media.Store) {
	for name, test := range storeContract {
		t.Run(name, func(t *testing.T) {
			prefix := "contract/" + rand.Text()
			fixture := storeFixture{store: store, prefix: prefix, key: prefix + "/nested/video.mp4"}
			require.NoError(t, store.PutObject(t.Context(), fixture.key, strings.NewReader(objectContent)))
			test(t, fixture)
		})
	}
}

// ReadObject returns the content of an object that must exist.
func ReadObject(t testing.TB, store media.Store, key string) []byte {
	t.Helper()
	object, err := store.OpenObject(t.Context(), key)
	require.NoError(t, err)
	defer object.Close()
	content, err := io.ReadAll(object)
	require.NoError(t, err)
	return content
}

func (f storeFixture) signURL(t *testing.T, signedAt time.Time) string {
	t.Helper()
	url, err := f.store.SignURL(t.Context(), f.key, signedAt, time.Hour)
	require.NoError(t, err)
	return url
}

func (f storeFixture) requireMissing(t *testing.T, key string) {
	t.Helper()
	_, err := f.store.OpenObject(t.Context(), key)
	require.ErrorIs(t, err, media.ErrObjectNotFound)
}

func requireForbidden(t *testing.T, url string) {
	t.Helper()
	require.Equal(t, http.StatusForbidden, FetchURL(t, url, nil).StatusCode)
}
