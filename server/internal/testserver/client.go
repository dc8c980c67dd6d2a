package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"sync"

	"github.com/stretchr/testify/require"
)

// Client sends requests, and validates each response against openapi.yaml.
type Client struct {
	// Token is empty for an anonymous client.
	Token string
	// Header is added to every request.
	Header http.Header
	server *Server
}

// NewClient returns a client of this server that sends token.
func (s *Server) NewClient(token string) Client {
	return Client{Token: token, server: s}
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Send encodes body as JSON, unless it is nil.
func (c Client) Send(method, path string, body any) Response {
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendBytes(method, path, "application/json", encoded)
}

// UploadPhoto sends content to PUT /me/photo.
func (c Client) UploadPhoto(content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, form.Close())
	return c.SendBytes(http.MethodPut, "/me/photo", form.FormDataContentType(), body.Bytes())
}

// SendBytes sends body unchanged.
func (c Client) SendBytes(method, path, contentType string, body []byte) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, "http://"+c.server.Address+path, bytes.NewReader(body))
	require.NoError(t, err)
	maps.Copy(request.Header, c.Header)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: t, requestLine: method + " " + path}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, validateResponse(request, response), "response violates openapi.yaml: %s", response)
	return response
}

// RunConcurrently calls callback from count goroutines and returns the results by index.
func RunConcurrently[Result any](count int, callback func(index int) Result) []Result {
	results := make([]Result, count)
	var goroutines sync.WaitGroup
	for index := range count {
		goroutines.Go(func() { results[index] = callback(index) })
	}
	goroutines.Wait()
	return results
}
