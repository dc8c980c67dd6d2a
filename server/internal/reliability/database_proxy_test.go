package reliability_test

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/testserver"
)

// databaseProxy forwards one server's connections to PostgreSQL, so that a test can cut them
// without affecting any other client.
type databaseProxy struct {
	network, address string

	mutex       sync.Mutex
	isOutage    bool
	connections []net.Conn
}

// startProxiedReplica starts a replica of server whose pool and listener use a new proxy.
func startProxiedReplica(t *testing.T, server *testserver.Server) (*testserver.Server, *databaseProxy) {
	t.Helper()
	target, err := pgconn.ParseConfig(server.Config.DatabaseURL)
	require.NoError(t, err)
	proxy := &databaseProxy{}
	proxy.network, proxy.address = pgconn.NetworkAddress(target.Host, target.Port)

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forwardConnection(client)
		}
	}()

	proxiedURL, err := url.Parse(server.Config.DatabaseURL)
	require.NoError(t, err)
	query := proxiedURL.Query()
	query.Del("host")
	query.Del("port")
	proxiedURL.Host, proxiedURL.RawQuery = listener.Addr().String(), query.Encode()
	return server.StartReplica(func(setup *testserver.Setup) { setup.DatabaseURL = proxiedURL.String() }), proxy
}

// startOutage closes every connection, and each new one until endOutage.
func (p *databaseProxy) startOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isOutage = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *databaseProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isOutage = false
}

func (p *databaseProxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isOutage {
		_ = client.Close()
		return
	}
	database, err := net.Dial(p.network, p.address)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, database)
	go copyAndClose(client, database)
	go copyAndClose(database, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
