// Package logging builds the structured logger. It redacts error text, because the errors of
// libraries and providers can quote a phone number, a token or a signed URL.
package logging

import (
	"io"
	"log/slog"
	"regexp"
)

const redacted = "[redacted]"

var (
	urlQueryPattern = regexp.MustCompile(`(https?://[^\s"?]+\?)[^\s"]+`)
	tokenPattern    = regexp.MustCompile(`eyJ[\w-]+\.[\w-]+\.[\w-]+`)
	phonePattern    = regexp.MustCompile(`\+?\b(?:256|0)?[1-9]\d{8}\b`)
)

// NewJSONLogger returns a logger that writes one JSON object a line.
func NewJSONLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactError}))
}

// NewTextLogger returns a logger that writes key=value lines, for a terminal.
func NewTextLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactError}))
}

func redactError(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Value.Kind() != slog.KindAny {
		return attribute
	}
	err, isError := attribute.Value.Any().(error)
	if !isError {
		return attribute
	}
	text := urlQueryPattern.ReplaceAllString(err.Error(), "${1}"+redacted)
	text = tokenPattern.ReplaceAllString(text, redacted)
	return slog.String(attribute.Key, phonePattern.ReplaceAllString(text, redacted))
}
