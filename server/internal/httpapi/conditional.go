// Adds an ETag to JSON reads, and answers 304 when the client already has the body.

package httpapi

import (
	"bytes"
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

const etagByteCount = 12

type bufferedWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferedWriter) Write(data []byte) (int, error) {
	return w.body.Write(data)
}

func respondConditionally(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	if c.Request.Method != http.MethodGet {
		return
	}
	body := captureBody(c)

	if c.Writer.Status() == http.StatusOK {
		// A phone's HTTP cache outlives sign-out, so it may keep only what needs no session.
		if getOperation(c).allowsAnonymous {
			c.Header("Cache-Control", "private, no-cache")
		}
		digest := sha256.Sum256(body)
		tag := `"` + base64.RawURLEncoding.EncodeToString(digest[:etagByteCount]) + `"`
		// The tag is weak because it names both the plain and the gzipped body.
		c.Header("ETag", "W/"+tag)
		if strings.Contains(c.GetHeader("If-None-Match"), tag) {
			c.Status(http.StatusNotModified)
			return
		}
	}
	// A failed write means that the client has gone.
	_, _ = c.Writer.Write(body)
}

// captureBody runs the remaining handlers, and returns their body without sending it.
func captureBody(c *gin.Context) []byte {
	writer := &bufferedWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	defer func() { c.Writer = writer.ResponseWriter }()
	c.Next()
	return writer.body.Bytes()
}
