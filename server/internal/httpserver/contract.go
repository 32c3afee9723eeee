package httpserver

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
)

// Contract indexes the operations of an OpenAPI document by their Gin route.
type Contract struct {
	routes  map[string]*routers.Route
	options openapi3filter.Options
}

// LoadContract parses an OpenAPI document.
func LoadContract(source []byte) (*Contract, error) {
	document, err := openapi3.NewLoader().LoadFromData(source)
	if err != nil {
		return nil, fmt.Errorf("parse OpenAPI document: %w", err)
	}
	contract := &Contract{
		routes:  map[string]*routers.Route{},
		options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, KeepValidatedValue: true},
	}
	// The default message repeats the value, which may be a password or a voucher code.
	contract.options.WithCustomSchemaErrorFunc(func(err *openapi3.SchemaError) string {
		return "/" + strings.Join(err.JSONPointer(), "/") + ": " + err.Reason
	})
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			contract.routes[method+ginPathReplacer.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return contract, nil
}

// IsPublic reports whether the request's operation declares `security: []`.
func (contract *Contract) IsPublic(c *gin.Context) bool {
	security := contract.getRoute(c).Operation.Security
	return security != nil && len(*security) == 0
}

// ValidateRequest is a middleware that refuses a request that breaks the document.
func (contract *Contract) ValidateRequest(c *gin.Context) {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c, &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: contract.getRoute(c), Options: &contract.options,
	})
	if err != nil {
		WriteMalformed(c, err)
	}
}

func (contract *Contract) getRoute(c *gin.Context) *routers.Route {
	return contract.routes[c.Request.Method+c.FullPath()]
}
