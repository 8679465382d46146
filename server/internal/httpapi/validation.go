// Validates the parameters and JSON body of a request against the contract.

package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/url"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"ensigo/server/internal/apperror"
)

// maxFieldErrorCount keeps the response small when a long array is wrong throughout.
const maxFieldErrorCount = 20

var validationOptions = &openapi3filter.Options{
	MultiError:          true,
	KeepValidatedValue:  true,
	SkipSettingDefaults: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateID)),
	},
}

// validateID refuses the nil UUID too: GORM treats a zero primary key as absent, so its row could not be updated.
func validateID(text string) error {
	id, err := uuid.Parse(text)
	if err != nil || id == uuid.Nil || !strings.EqualFold(id.String(), text) {
		return errors.New("must be a non-nil UUID in its hyphenated form")
	}
	return nil
}

// validateRequest leaves a binary body unread, so that its handler can stream it.
func validateRequest(c *gin.Context) {
	current := getOperation(c)
	input := &openapi3filter.RequestValidationInput{
		Request: c.Request, Route: current.route, Options: validationOptions, PathParams: map[string]string{},
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}

	var fieldErrors []apperror.FieldError
	for _, parameter := range current.parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			fieldErrors = append(fieldErrors, toParameterError(parameter.Value.Name, err))
		}
	}
	if body := current.route.Operation.RequestBody; body != nil && !current.hasBinaryBody {
		bodyErrors, err := validateJSONBody(input, body.Value)
		if err != nil {
			writeError(c, err)
			return
		}
		fieldErrors = append(fieldErrors, bodyErrors...)
	}
	if len(fieldErrors) > 0 {
		writeError(c, apperror.ErrValidation.WithFieldErrors(fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)]...))
	}
}

// validateJSONBody returns the invalid fields, or an error if the body cannot be decoded at all.
func validateJSONBody(input *openapi3filter.RequestValidationInput, body *openapi3.RequestBody) ([]apperror.FieldError, error) {
	request := input.Request
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	if !utf8.Valid(content) {
		return nil, errMalformed.WithMessage("the request body is not valid UTF-8")
	}
	request.Body = io.NopCloser(bytes.NewReader(content))

	if err := openapi3filter.ValidateRequestBody(request.Context(), input, body); err != nil {
		if _, isSchemaError := errors.AsType[*openapi3.SchemaError](err); !isSchemaError {
			return nil, errMalformed.WithMessage("the request body must be valid JSON, with Content-Type application/json")
		}
		return toBodyErrors(errors.Unwrap(err)), nil
	}
	if validated, ok := request.Body.(interface{ ValidatedValue() any }); ok && bytes.Contains(content, []byte(`\u0000`)) {
		return findNULStrings(validated.ValidatedValue(), ""), nil
	}
	return nil, nil
}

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
