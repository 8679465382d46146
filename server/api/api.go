// Package api embeds the OpenAPI contract.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

// BasePath prefixes every path of the contract.
const BasePath = "/v1"

//go:embed openapi.yaml
var source []byte

// LoadContract returns the parsed contract. Callers share it, and must not change it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(source)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return document, nil
})
