// Serves the disk store's signed URLs, as an S3 server does for presigned ones.

package disk

import (
	"errors"
	"net/http"
	"strings"
	"time"

	"ensigo/server/internal/media"
)

// RoutePrefix is the path at which a server must mount the Store.
const RoutePrefix = "/dev/storage/"

// ServeHTTP serves an object, or a range of it, to the holder of a URL from SignURL.
func (s *Store) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if _, err := s.signer.VerifyQuery(request.URL.Path, request.URL.Query(), s.clock.Now()); err != nil {
		http.Error(writer, err.Error(), http.StatusForbidden)
		return
	}

	key := strings.TrimPrefix(request.URL.Path, RoutePrefix)
	file, err := s.openFile(key)
	if errors.Is(err, media.ErrObjectNotFound) {
		http.NotFound(writer, request)
		return
	}
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	defer file.Close()

	writer.Header().Set("Content-Type", media.GetContentType(key))
	http.ServeContent(writer, request, "", time.Time{}, file)
}
