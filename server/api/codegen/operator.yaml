package: operatorapi
output: internal/operatorapi/operator.gen.go
generate: { models: true, gin-server: true, strict-server: true }
compatibility: { always-prefix-enum-values: true }
output-options: { name-normalizer: ToCamelCaseWithInitialisms }
