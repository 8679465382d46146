// Converts kin-openapi's errors to field errors. Their own text is not used: it quotes the rejected value.

package httpapi

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"ensigo/server/internal/apperror"
)

func convertParameterError(name string, err error) apperror.FieldError {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return convertFieldError(name, schemaError)
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return apperror.FieldError{Field: name, Code: "required", Message: "is missing"}
	}
	return apperror.FieldError{Field: name, Code: "invalid", Message: "cannot be parsed as its type"}
}

func convertBodyErrors(err error) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	if causes, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, cause := range causes {
			fieldErrors = append(fieldErrors, convertBodyErrors(cause)...)
		}
	} else if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		fieldErrors = append(fieldErrors, convertFieldError(strings.Join(schemaError.JSONPointer(), "."), schemaError))
	} else {
		fieldErrors = append(fieldErrors, apperror.FieldError{Code: "invalid", Message: "violates its schema"})
	}
	return fieldErrors
}

func convertFieldError(field string, schemaError *openapi3.SchemaError) apperror.FieldError {
	schema := schemaError.Schema
	result := apperror.FieldError{
		Field:   field,
		Code:    "invalid",
		Message: "violates `" + schemaError.SchemaField + "` of its schema",
	}
	switch schemaError.SchemaField {
	case "required":
		result.Code = "required"
	case "minLength":
		result.Code, result.Limit = "too_short", new(int64(schema.MinLength))
		if schemaError.Value == "" {
			result.Code, result.Limit = "required", nil
		}
	case "maxLength":
		result.Code, result.Limit = "too_long", new(int64(*schema.MaxLength))
	case "minimum":
		result.Code, result.Limit = "too_small", new(int64(*schema.Min))
	case "maximum":
		result.Code, result.Limit = "too_large", new(int64(*schema.Max))
	case "minItems":
		result.Code, result.Limit = "too_few", new(int64(schema.MinItems))
	case "maxItems":
		result.Code, result.Limit = "too_many", new(int64(*schema.MaxItems))
	}
	return result
}
