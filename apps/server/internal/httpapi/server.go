// Package httpapi serves the published catalogue over HTTP, as api/openapi.yaml specifies.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readTimeout = 10 * time.Second
	// writeTimeout exceeds the app's deadlines: 10 s for the headers, then 60 s for the body.
	writeTimeout   = 75 * time.Second
	idleTimeout    = 75 * time.Second
	maxHeaderBytes = 16 << 10
)

// Serve answers requests on address until ctx is cancelled, then lets the open responses finish.
func Serve(ctx context.Context, address string, source ReleaseSource) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS %q: %w", address, err)
	}
	defer listener.Close()

	cache := &documentCache{source: source}
	scheduler, err := startReloadJob(ctx, cache)
	if err != nil {
		return err
	}
	defer func() { <-scheduler.Stop().Done() }()

	server := &http.Server{
		Handler:        newRouter(cache),
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	slog.Info("listening", "address", listener.Addr().String())
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve on %s: %w", address, err)
	case <-ctx.Done():
		return shutDownServer(server)
	}
}

func shutDownServer(server *http.Server) error {
	slog.Info("shutting down")
	ctx, cancel := context.WithTimeout(context.Background(), readTimeout+writeTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		return fmt.Errorf("shut down server: %w", errors.Join(err, server.Close()))
	}
	return nil
}
