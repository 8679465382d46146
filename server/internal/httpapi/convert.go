// Generic conversions between domain values and the contract's types.

package httpapi

// mapSlice converts each of values. The result is never nil, so it is encoded as [].
func mapSlice[From, To any](values []From, convert func(From) To) []To {
	result := make([]To, len(values))
	for index, value := range values {
		result[index] = convert(value)
	}
	return result
}

// mapOptional converts the value of an optional property, if it is present.
func mapOptional[From, To any](value *From, convert func(From) To) *To {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// convertStrings converts between slices of strings and of enum values.
func convertStrings[To, From ~string](values []From) []To {
	return mapSlice(values, func(value From) To { return To(value) })
}

// omitZero returns nil for the zero value, which leaves an optional property out.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// getOrZero returns the value of an optional property, or the zero value if it is absent.
func getOrZero[T any](pointer *T) T {
	var value T
	if pointer != nil {
		value = *pointer
	}
	return value
}
