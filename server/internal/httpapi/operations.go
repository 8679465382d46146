// Indexes the contract's operations by Gin route, and applies their body limit and timeout.

package httpapi

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"ensigo/server/api"
)

const (
	operationKey   = "operation"
	requestTimeout = 30 * time.Second
)

var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

// operation is what the middleware needs to know about one operation of the contract.
type operation struct {
	route           *routers.Route
	parameters      openapi3.Parameters
	acceptsToken    bool
	allowsAnonymous bool
	hasBinaryBody   bool
}

type routeKey struct {
	method string
	path   string
}

type operationIndex map[routeKey]*operation

func loadOperations() (operationIndex, error) {
	document, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	index := operationIndex{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: definition}
			index[routeKey{method, api.BasePath + ginPathReplacer.Replace(path)}] = newOperation(route)
		}
	}
	return index, nil
}

func newOperation(route *routers.Route) *operation {
	security := route.Spec.Security
	if route.Operation.Security != nil {
		security = *route.Operation.Security
	}
	result := &operation{
		route:           route,
		parameters:      slices.Concat(route.PathItem.Parameters, route.Operation.Parameters),
		allowsAnonymous: len(security) == 0,
	}
	for _, requirement := range security {
		if len(requirement) == 0 {
			result.allowsAnonymous = true
		} else {
			result.acceptsToken = true
		}
	}
	if body := route.Operation.RequestBody; body != nil {
		result.hasBinaryBody = body.Value.Content.Get("application/json") == nil
	}
	return result
}

// prepareRequest is the first middleware of a contract route.
func (index operationIndex) prepareRequest(c *gin.Context) {
	current := index[routeKey{c.Request.Method, c.FullPath()}]
	c.Set(operationKey, current)
	if current.hasBinaryBody {
		// An upload on a slow link is bounded by the server's read timeout instead.
		limitBody(c, maxBinaryBodySize)
		return
	}

	limitBody(c, maxJSONBodySize)
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func getOperation(c *gin.Context) *operation {
	current, _ := c.Value(operationKey).(*operation)
	return current
}
