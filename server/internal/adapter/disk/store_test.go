package disk_test

import (
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/disk"
	"ensigo/server/internal/media/mediatest"
)

func startStore(t *testing.T) *disk.Store {
	server := httptest.NewUnstartedServer(nil)
	store := disk.NewStore(disk.Options{
		Directory: t.TempDir(),
		BaseURL:   "http://" + server.Listener.Addr().String(),
		Secret:    []byte("secret"),
		Clock:     clockwork.NewRealClock(),
	})
	server.Config.Handler = store
	server.Start()
	t.Cleanup(server.Close)
	return store
}

func TestStoreContract(t *testing.T) {
	mediatest.RunStoreContract(t, startStore(t))
}

func TestKeyOutsideTheDirectoryIsRefused(t *testing.T) {
	store := startStore(t)

	for _, key := range []string{"../sibling", "a/../../sibling", ".", ""} {
		err := store.PutObject(t.Context(), key, strings.NewReader("content"))

		require.ErrorContains(t, err, "not a path inside", "key %q", key)
	}
}
