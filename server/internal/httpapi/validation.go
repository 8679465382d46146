// Validates the parameters and JSON body of a request against the contract.

package httpapi

import (
	"bytes"
	"errors"
	"io"
	"maps"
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

// dropEmptyParameters makes `?category=` mean the same as no category.
func dropEmptyParameters(c *gin.Context) {
	query := c.Request.URL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return strings.Join(values, "") == "" })
	c.Request.URL.RawQuery = query.Encode()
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
			fieldErrors = append(fieldErrors, convertParameterError(parameter.Value.Name, err))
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
		return convertBodyErrors(errors.Unwrap(err)), nil
	}
	if validated, ok := request.Body.(interface{ ValidatedValue() any }); ok && bytes.Contains(content, []byte(`\u0000`)) {
		return findNULStrings(validated.ValidatedValue(), ""), nil
	}
	return nil, nil
}
