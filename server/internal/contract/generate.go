// Package contract holds the types and the server interface that are generated from api/openapi.yaml.
package contract

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
