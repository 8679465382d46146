// Downloads media as a player or an image view does: with no session token.

package mediatest

import (
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// Response is a completely read HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// FetchURL sends a GET request with header, which may be nil.
func FetchURL(t testing.TB, url string, header http.Header) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	require.NoError(t, err)
	maps.Copy(request.Header, header)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}
}
