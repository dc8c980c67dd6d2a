package notification

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/config"
)

const unknownAddress = "unknown@example.com"

// smtpTranscript holds what a client sent.
type smtpTranscript struct {
	credentials string
	sender      string
	recipients  []string
	data        []byte
}

// smtpRecorder is the session of a local SMTP server. It rejects unknownAddress.
type smtpRecorder struct {
	mutex      sync.Mutex
	transcript smtpTranscript
}

// listenForMailer returns a loopback listener and a mailer that connects to it.
func listenForMailer(t *testing.T) (net.Listener, *SMTPMailer) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener, NewSMTPMailer(config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port,
		Username: "octavo", Password: "secret", From: "Octavo <hello@example.com>",
	})
}

// startSMTPServer returns a mailer that trusts the server's certificate.
func startSMTPServer(t *testing.T, offersTLS bool) (*SMTPMailer, *smtpRecorder) {
	listener, mailer := listenForMailer(t)
	recorder := &smtpRecorder{}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return recorder, nil }))
	server.AllowInsecureAuth = true
	if offersTLS {
		// httptest supplies a certificate for 127.0.0.1.
		certificateSource := httptest.NewTLSServer(nil)
		certificateSource.Close()
		server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
		mailer.tlsConfig.RootCAs = x509.NewCertPool()
		mailer.tlsConfig.RootCAs.AddCert(certificateSource.Certificate())
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return mailer, recorder
}

func (r *smtpRecorder) getTranscript() smtpTranscript {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.transcript
}

func (r *smtpRecorder) AuthMechanisms() []string { return []string{sasl.Plain} }
func (r *smtpRecorder) Reset()                   {}
func (r *smtpRecorder) Logout() error            { return nil }

func (r *smtpRecorder) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		r.transcript.credentials = username + ":" + password
		return nil
	}), nil
}

func (r *smtpRecorder) Mail(sender string, _ *smtp.MailOptions) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.transcript.sender = sender
	return nil
}

func (r *smtpRecorder) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == unknownAddress {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + address}
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.transcript.recipients = append(r.transcript.recipients, address)
	return nil
}

func (r *smtpRecorder) Data(reader io.Reader) (err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.transcript.data, err = io.ReadAll(reader)
	return err
}
