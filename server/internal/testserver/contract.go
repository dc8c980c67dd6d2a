package testserver

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"octavo/server/api"
)

// LoadContract returns the parsed openapi.yaml.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Specification)
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	if err := contract.Validate(context.Background()); err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// validateResponse checks the status and body against the operation that request addresses. A
// request that addresses none must have been refused.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if _, isUnknownRoute := errors.AsType[*routers.RouteError](err); isUnknownRoute && response.Status >= 400 {
		return nil
	}
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   response.Header.Get("Content-Type") == "image/jpeg",
		},
	})
}
