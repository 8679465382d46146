// Limits the size of request bodies, and reports a failed read as the client's error.

package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"ensigo/server/internal/apperror"
)

const (
	maxJSONBodySize = 256 << 10
	// maxBinaryBodySize is above every limit of package media, which reports the specific cause.
	maxBinaryBodySize = 32 << 20
)

func limitBody(c *gin.Context, maxSize int64) {
	if c.Request.ContentLength > maxSize {
		writeError(c, newBodyTooLargeError(maxSize))
		return
	}
	if c.Request.Body != http.NoBody {
		c.Request.Body = limitedBody{http.MaxBytesReader(c.Writer, c.Request.Body, maxSize)}
	}
}

type limitedBody struct {
	io.ReadCloser
}

func (b limitedBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if err == nil || errors.Is(err, io.EOF) {
		return byteCount, err
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return byteCount, newBodyTooLargeError(tooLarge.Limit)
	}
	return byteCount, errMalformed.WithMessage("the request body ended early")
}

func newBodyTooLargeError(maxSize int64) error {
	return apperror.New(apperror.KindTooLarge, "body_too_large", fmt.Sprintf("the request body is over %d bytes", maxSize))
}
