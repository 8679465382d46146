// Sends every operation a valid request in which one parameter or property is replaced.

package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
)

// listInvalidValues returns JSON values that schema, or the rule against NUL, refuses.
func listInvalidValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Type.Is("integer"):
		values := []any{"seven", 1.5, -1, json.Number("99999999999999999999999")}
		if schema.Max != nil {
			values = append(values, int64(*schema.Max)+1)
		}
		return values
	case schema.Type.Is("string") && schema.MaxLength != nil:
		return []any{"a\x00b", strings.Repeat("ŋ", int(*schema.MaxLength)+1)}
	case schema.Format == "uuid":
		return []any{"a\x00b", "not-valid", uuid.Nil.String()}
	case schema.Type.Is("array") && schema.MaxItems != nil:
		return []any{"text", make([]any, *schema.MaxItems+1)}
	}
	return []any{"a\x00b", "not-valid"}
}

// listExtremeValues returns values that schema accepts and that code rarely expects.
func listExtremeValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Type.Is("integer") && schema.Max == nil:
		return []any{int64(math.MaxInt32) + 1, int64(math.MaxInt64)}
	case schema.Format == "uuid":
		return []any{uuid.NewString()}
	case schema.Format == "date-time":
		return []any{"0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "2026-02-31T00:00:00Z"}
	case schema.MaxLength != nil:
		emptyCursor := base64.RawURLEncoding.EncodeToString([]byte("{}"))
		return []any{" ", `'";--\%_:*&|!(@id ?`, strings.Repeat("🐓", int(*schema.MaxLength)), emptyCursor}
	}
	return nil
}

// visitProperties calls visit for each property that schema allows within value, with a function that replaces it.
func visitProperties(value any, schema *openapi3.Schema, path string, visit func(string, *openapi3.Schema, func(any))) {
	switch value := value.(type) {
	case map[string]any:
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			original, isPresent := value[name]
			visit(path+name, schema.Properties[name].Value, func(replacement any) { value[name] = replacement })
			if value[name] = original; !isPresent {
				delete(value, name)
			}
			visitProperties(original, schema.Properties[name].Value, path+name+".", visit)
		}
	case []any:
		if len(value) > 0 {
			visitProperties(value[0], schema.Items.Value, path+"0.", visit)
		}
	}
}

// sendVariants sends one request for each value of listValues in each parameter and property.
func sendVariants(
	m *marketplace,
	operation contractOperation,
	listValues func(*openapi3.Schema) []any,
	check func(field string, response apitest.Response),
) {
	valid := m.listOperationCases()[operation.OperationID]
	caller := valid.owner
	if caller == nil {
		callers := []*apitest.User{&m.otherLearner, &m.otherInstructor, &m.reviewer}
		caller = callers[slices.Index(valid.expected[1:], allowed)]
	}

	for _, parameter := range operation.Parameters {
		for _, value := range listValues(parameter.Value.Schema.Value) {
			path := operation.buildPath(valid, map[string]string{parameter.Value.Name: fmt.Sprint(value)})
			check(parameter.Value.Name, caller.Send(operation.method, path, valid.getBody(*caller)))
		}
	}
	if operation.RequestBody == nil || operation.RequestBody.Value.Content["application/json"] == nil {
		return
	}

	encoded, err := json.Marshal(valid.getBody(*caller))
	require.NoError(m.server.T, err)
	var body any
	require.NoError(m.server.T, json.Unmarshal(encoded, &body))
	schema := operation.RequestBody.Value.Content["application/json"].Schema.Value
	visitProperties(body, schema, "", func(field string, schema *openapi3.Schema, replace func(any)) {
		for _, value := range listValues(schema) {
			replace(value)
			check(field, caller.Send(operation.method, operation.buildPath(valid, nil), body))
		}
	})
}

func TestInvalidValueInAnyOperationIsRefusedByName(t *testing.T) {
	t.Parallel()
	m := newMarketplace(t)
	for _, operation := range listContractOperations(t) {
		sendVariants(m, operation, listInvalidValues, func(field string, response apitest.Response) {
			body := string(response.Body)
			isNamed := response.Status == http.StatusUnprocessableEntity && strings.Contains(body, `"field":"`+field)
			isUnreadableURL := response.Status == http.StatusBadRequest && strings.Contains(body, "NUL")
			assert.True(t, isNamed || isUnreadableURL, "%s, %s: %d %.300s", operation.OperationID, field, response.Status, body)
		})
	}
}

func TestExtremeValueInAnyOperationIsNoServerError(t *testing.T) {
	t.Parallel()
	operations := slices.DeleteFunc(listContractOperations(t), func(operation contractOperation) bool {
		return operation.method != http.MethodGet && operation.RequestBody == nil
	})
	runOnOperations(t, operations, func(t *testing.T, m *marketplace, operation contractOperation) {
		sendVariants(m, operation, listExtremeValues, func(field string, response apitest.Response) {
			assert.Less(t, response.Status, http.StatusInternalServerError, "%s, %s", operation.OperationID, field)
		})
	})
}

func TestUnknownIDInAnyPathIsRefused(t *testing.T) {
	t.Parallel()
	m := newMarketplace(t)
	cases := m.listOperationCases()
	for _, operation := range listContractOperations(t) {
		if !strings.Contains(operation.pathTemplate, "{id}") || operation.OperationID == "savePhoto" {
			continue
		}
		valid := cases[operation.OperationID]
		path := operation.buildPath(valid, map[string]string{"id": uuid.NewString()})
		for _, caller := range []apitest.User{m.author, m.buyer, m.reviewer} {
			actual := caller.Send(operation.method, path, valid.getBody(caller)).Status

			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound, http.StatusConflict}, actual,
				operation.OperationID)
		}
	}
}
