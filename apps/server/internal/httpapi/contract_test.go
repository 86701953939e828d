package httpapi

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestResponsesMatchOpenAPIContract(t *testing.T) {
	contract, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	contractRouter, err := legacy.NewRouter(contract)
	require.NoError(t, err)
	loadedRouter, emptyRouter := createRouter(t, "2026.1"), createRouter(t)

	testCases := []struct {
		name           string
		router         http.Handler
		path           string
		ifNoneMatch    string
		expectedStatus int
	}{
		{"version", loadedRouter, "/catalogue/version", "", 200},
		{"version before first publish", emptyRouter, "/catalogue/version", "", 503},
		{"document", loadedRouter, documentPath, "", 200},
		{"unmodified document", loadedRouter, documentPath, "*", 304},
		{"missing version", loadedRouter, "/catalogue", "", 400},
		{"malformed version", loadedRouter, "/catalogue?version=latest", "", 400},
		{"unknown version", loadedRouter, "/catalogue?version=2026.2", "", 404},
		{"document before first publish", emptyRouter, documentPath, "", 404},
		{"liveness before first publish", emptyRouter, "/healthz", "", 200},
		{"readiness", loadedRouter, "/readyz", "", 200},
		{"readiness before first publish", emptyRouter, "/readyz", "", 503},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			request := httptest.NewRequest(http.MethodGet, testCase.path, nil)
			request.Header.Set("If-None-Match", testCase.ifNoneMatch)
			route, _, err := contractRouter.FindRoute(request)
			require.NoError(t, err)

			response := sendRequest(testCase.router, request)

			assert.Equal(t, testCase.expectedStatus, response.Code)
			assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
				RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
				Status:                 response.Code,
				Header:                 response.Header(),
				Body:                   io.NopCloser(response.Body),
				Options:                &openapi3filter.Options{IncludeResponseStatus: true},
			}))
		})
	}
}
