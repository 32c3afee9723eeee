// Package api holds the OpenAPI documents and the code generated from the app's.
package api

import _ "embed"

// AppDocument is the OpenAPI document of the app API.
//
//go:embed openapi.yaml
var AppDocument []byte

// OperatorDocument is the OpenAPI document of the operator API.
//
//go:embed operator.yaml
var OperatorDocument []byte
