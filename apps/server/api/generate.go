// Package api holds the Go types of the HTTP contract in openapi.yaml.
package api

//go:generate go tool -modfile=../tools.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
