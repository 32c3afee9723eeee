// Package server holds the code generation directives of the module.
package server

//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate
//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/codegen/openapi.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/codegen/card-gateway.yaml api/card-gateway.yaml
//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/codegen/operator.yaml api/operator.yaml
