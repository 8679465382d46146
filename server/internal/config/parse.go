// Parses and validates a struct of settings.

package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Parse fills T from environment by its `env` tags, and checks its `validate` tags.
// A nil environment means the process's own. The error names each invalid variable.
func Parse[T any](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		name := findVariableName(reflect.TypeFor[T](), parseError.Name)
		return settings, fmt.Errorf("environment variable %s: %w", name, parseError.Err)
	}
	if err != nil {
		return settings, err
	}

	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(getVariableName)
	err = validate.Struct(settings)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return settings, err
	}
	descriptions := make([]error, len(violations))
	for index, violation := range violations {
		rule := strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "=")
		descriptions[index] = fmt.Errorf("environment variable %s violates the rule %q", violation.Field(), rule)
	}
	return settings, errors.Join(descriptions...)
}

func getVariableName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return name
}

// findVariableName maps the Go field that a parse error names to its variable.
func findVariableName(settings reflect.Type, fieldName string) string {
	for field := range settings.Fields() {
		if field.Name == fieldName {
			return getVariableName(field)
		}
		if field.Type.Kind() == reflect.Struct {
			if name := findVariableName(field.Type, fieldName); name != "" {
				return name
			}
		}
	}
	return ""
}
