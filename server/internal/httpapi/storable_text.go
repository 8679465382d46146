// Refuses the text that PostgreSQL cannot store: invalid UTF-8 and NUL.

package httpapi

import (
	"net/url"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"ensigo/server/internal/apperror"
)

// findNULStrings reports the strings in a decoded JSON value that PostgreSQL cannot store.
func findNULStrings(value any, path string) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	switch value := value.(type) {
	case string:
		if !isStorableText(value) {
			return []apperror.FieldError{newTextError(strings.TrimPrefix(path, "."))}
		}
	case []any:
		for index, element := range value {
			fieldErrors = append(fieldErrors, findNULStrings(element, path+"."+strconv.Itoa(index))...)
		}
	case map[string]any:
		for name, property := range value {
			fieldErrors = append(fieldErrors, findNULStrings(property, path+"."+name)...)
		}
	}
	return fieldErrors
}

// checkURLText refuses, on every route, a path or query that PostgreSQL cannot take as text.
func checkURLText(c *gin.Context) {
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil || !isStorableText(c.Request.URL.Path) {
		writeError(c, errMalformed.WithMessage("the URL must be percent-encoded UTF-8 without NUL"))
		return
	}
	for name, values := range query {
		if !isStorableText(strings.Join(values, " ")) {
			writeError(c, apperror.ErrValidation.WithFieldErrors(newTextError(name)))
			return
		}
	}
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func newTextError(field string) apperror.FieldError {
	return apperror.FieldError{Field: field, Code: "invalid", Message: "must be valid UTF-8 without NUL"}
}
