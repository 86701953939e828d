package httpapi

import (
	"io"
	"net"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue/cataloguetest"
	"siram/internal/postgres/postgrestest"
)

func TestLoadedDocumentIsServedDuringDatabaseOutage(t *testing.T) {
	cache, proxy := createProxiedCache(t, postgrestest.CreateDatabase(t))

	proxy.setAvailable(false)
	require.Error(t, cache.reload(t.Context()))

	for _, path := range []string{"/catalogue/version", documentPath, "/readyz"} {
		assert.Equal(t, http.StatusOK, sendGet(newRouter(cache), path, nil).Code, path)
	}
}

func TestReloadResumesAfterDatabaseOutage(t *testing.T) {
	databaseURL := postgrestest.CreateDatabase(t)
	cache, proxy := createProxiedCache(t, databaseURL)
	proxy.setAvailable(false)
	require.Error(t, cache.reload(t.Context()))
	require.NoError(t, postgrestest.OpenRepository(t, databaseURL).Publish(t.Context(), cataloguetest.BuildRelease("2026.2")))

	proxy.setAvailable(true)
	require.NoError(t, cache.reload(t.Context()))

	assert.Contains(t, sendGet(newRouter(cache), "/catalogue/version", nil).Body.String(), `"2026.2"`)
}

// createProxiedCache returns a cache that has loaded version 2026.1 through a proxy.
func createProxiedCache(t *testing.T, databaseURL string) (*documentCache, *databaseProxy) {
	t.Helper()
	proxy, proxyURL := startDatabaseProxy(t, databaseURL)
	repository := postgrestest.OpenRepository(t, proxyURL)
	require.NoError(t, repository.Publish(t.Context(), cataloguetest.BuildRelease("2026.1")))
	return createLoadedCache(t, repository), proxy
}

// databaseProxy simulates an outage without stopping the PostgreSQL server that other tests share.
type databaseProxy struct {
	targetNetwork, targetAddress string

	mutex       sync.Mutex
	isAvailable bool
	clients     []net.Conn
}

func startDatabaseProxy(t *testing.T, databaseURL string) (proxy *databaseProxy, proxyURL string) {
	t.Helper()
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	proxy = &databaseProxy{isAvailable: true}
	proxy.targetNetwork, proxy.targetAddress = pgconn.NetworkAddress(target.Host, target.Port)
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forwardConnection(client)
		}
	}()
	user := url.UserPassword(target.User, target.Password)
	return proxy, (&url.URL{Scheme: "postgres", User: user, Host: listener.Addr().String(), Path: target.Database}).String()
}

func (p *databaseProxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isAvailable {
		client.Close()
		return
	}
	server, err := net.Dial(p.targetNetwork, p.targetAddress)
	if err != nil {
		client.Close()
		return
	}
	p.clients = append(p.clients, client)
	go copyAndClose(server, client)
	go copyAndClose(client, server)
}

// setAvailable also closes the open connections, as a restart of PostgreSQL does.
func (p *databaseProxy) setAvailable(isAvailable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isAvailable = isAvailable
	for _, client := range p.clients {
		client.Close()
	}
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	destination.Close()
}
