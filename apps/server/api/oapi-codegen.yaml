package: api
output: types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  prefer-skip-optional-pointer-on-container-types: true
  skip-enum-validate: true
