// The tests of this package derive their requests from the OpenAPI documents, so they cover a new
// operation without a change, or fail until account_test.go supplies its ids.
package api_test

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
)

const bodyLocation = "body"

// defaultValues serve the required fields that have no sample value and no enum.
var defaultValues = []any{"sample", "123456", "12345678901234", 1, true}

var defaultValuesByFormat = map[string]any{"date": "2027-01-09", "date-time": "2027-01-09T09:00:00Z"}

type operation struct {
	id, method, path string
	isPublic         bool
	parameters       openapi3.Parameters
	bodySchema       *openapi3.Schema // Nil without a JSON body.
}

// field is a parameter or a scalar in a body. Its location is like "query.limit" or "body.intent.lineId".
type field struct {
	location string
	name     string
	schema   *openapi3.Schema
}

// samples holds valid values by field name. A path's id is named by its resource, like "/v1/lines".
type samples map[string]any

// overrides replaces values by location.
type overrides map[string]any

func listOperations(t *testing.T, source []byte) (operations []operation) {
	document, err := openapi3.NewLoader().LoadFromData(source)
	require.NoError(t, err)
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			parsed := operation{
				id: definition.OperationID, method: method, path: path,
				isPublic:   definition.Security != nil && len(*definition.Security) == 0,
				parameters: slices.Concat(item.Parameters, definition.Parameters),
			}
			if body := definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				parsed.bodySchema = body.Value.Content["application/json"].Schema.Value
			}
			operations = append(operations, parsed)
		}
	}
	require.NotEmpty(t, operations)
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.id, b.id) })
	return operations
}

func listPrivateOperations(t *testing.T) []operation {
	return lo.Reject(listOperations(t, api.AppDocument), func(o operation, _ int) bool { return o.isPublic })
}

func (o operation) listFields() (fields []field) {
	for _, parameter := range o.parameters {
		fields = append(fields, o.getParameterField(parameter.Value).listScalars()...)
	}
	if o.bodySchema != nil {
		fields = append(fields, field{location: bodyLocation, schema: o.bodySchema}.listScalars()...)
	}
	return fields
}

func (o operation) getParameterField(parameter *openapi3.Parameter) field {
	name := parameter.Name
	if parameter.In == openapi3.ParameterInPath && name == "id" {
		name, _, _ = strings.Cut(o.path, "/{id}")
	}
	return field{location: parameter.In + "." + parameter.Name, name: name, schema: parameter.Schema.Value}
}

func (f field) listScalars() []field {
	children := f.listChildren()
	if len(children) == 0 {
		return []field{f}
	}
	return lo.FlatMap(children, func(child field, _ int) []field { return child.listScalars() })
}

// listChildren returns an array's item or an object's properties.
func (f field) listChildren() (children []field) {
	if f.schema.Items != nil {
		return []field{{location: f.location + ".0", name: f.name, schema: f.schema.Items.Value}}
	}
	for _, name := range slices.Sorted(maps.Keys(f.schema.Properties)) {
		children = append(children, field{location: f.location + "." + name, name: name, schema: f.schema.Properties[name].Value})
	}
	return children
}

// requestBuilder builds requests that are valid except for their overrides.
type requestBuilder struct {
	t         *testing.T
	samples   samples
	overrides overrides
}

func (o operation) sendRequest(t *testing.T, client apptest.Client, values samples, replacements overrides) apptest.Response {
	t.Helper()
	builder := requestBuilder{t: t, samples: values, overrides: replacements}
	path, query := o.path, url.Values{}
	for _, reference := range o.parameters {
		parameter := reference.Value
		scalar := o.getParameterField(parameter).listScalars()[0]
		if !parameter.Required && !builder.isOverridden(scalar) {
			continue
		}
		switch value := fmt.Sprint(builder.buildValue(scalar)); parameter.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		case openapi3.ParameterInQuery:
			query.Set(parameter.Name, value)
		default:
			client = client.WithHeader(parameter.Name, url.PathEscape(value))
		}
	}
	var body any
	if o.bodySchema != nil {
		body = builder.buildValue(field{location: bodyLocation, schema: o.bodySchema})
	}
	return client.Send(o.method, path+"?"+query.Encode(), body)
}

func (b requestBuilder) buildValue(f field) any {
	if value, isOverridden := b.overrides[f.location]; isOverridden {
		return value
	}
	children := f.listChildren()
	switch {
	case len(children) == 0:
		return b.getValidScalar(f)
	case f.schema.Items != nil:
		return []any{b.buildValue(children[0])}
	}
	object := apptest.Object{}
	for _, child := range children {
		if slices.Contains(f.schema.Required, child.name) || lo.HasKey(b.samples, child.name) || b.isOverridden(child) {
			object[child.name] = b.buildValue(child)
		}
	}
	return object
}

// isOverridden reports whether f or one of its descendants has an override.
func (b requestBuilder) isOverridden(f field) bool {
	return lo.SomeBy(lo.Keys(b.overrides), func(location string) bool { return strings.HasPrefix(location+".", f.location+".") })
}

func (b requestBuilder) getValidScalar(f field) any {
	candidates := []any{b.samples[f.name], defaultValuesByFormat[f.schema.Format]}
	if f.schema.Format != "uuid" {
		candidates = slices.Concat(candidates, f.schema.Enum, defaultValues)
	}
	value, isFound := lo.Find(candidates, func(candidate any) bool { return candidate != nil && f.schema.VisitJSON(candidate) == nil })
	require.True(b.t, isFound, "%s has no valid value: add the sample %q in account_test.go", f.location, f.name)
	return value
}
