// Enumerates the operations of the contract, and builds their paths.

package httpapi_test

import (
	"cmp"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"ensigo/server/api"
)

// contractOperation is an operation that a generated handler serves.
type contractOperation struct {
	*openapi3.Operation
	method, pathTemplate string
}

// listContractOperations leaves out the socket and the callbacks, which authenticate in their own ways.
func listContractOperations(t *testing.T) []contractOperation {
	document, err := api.LoadContract()
	require.NoError(t, err)
	var operations []contractOperation
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			if !slices.Contains(operation.Tags, "transport") {
				operations = append(operations, contractOperation{operation, method, path})
			}
		}
	}
	slices.SortFunc(operations, func(a, b contractOperation) int { return cmp.Compare(a.OperationID, b.OperationID) })
	return operations
}

// buildPath fills the template from valid, with the parameters in overrides replaced.
func (o contractOperation) buildPath(valid operationCase, overrides map[string]string) string {
	values := map[string]string{"id": valid.id.String(), "index": "0"}
	maps.Copy(values, overrides)
	query, _ := url.ParseQuery(valid.query)
	path := o.pathTemplate
	for _, parameter := range o.Parameters {
		name := parameter.Value.Name
		if parameter.Value.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(values[name]), 1)
		} else if value, isSet := overrides[name]; isSet {
			query.Set(name, value)
		}
	}
	return path + "?" + query.Encode()
}

// runOnOperations gives each write its own marketplace, since it changes it. The reads share one.
func runOnOperations(t *testing.T, operations []contractOperation, test func(*testing.T, *marketplace, contractOperation)) {
	groups := map[string][]contractOperation{}
	for _, operation := range operations {
		name := operation.OperationID
		if operation.method == http.MethodGet {
			name = "reads"
		}
		groups[name] = append(groups[name], operation)
	}
	for name, group := range groups {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			m := newMarketplace(t)
			for _, operation := range group {
				test(t, m, operation)
			}
		})
	}
}
