package notification

import (
	"bytes"
	"crypto/x509"
	"io"
	"mime"
	"mime/quotedprintable"
	"net/mail"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var sampleMail = Mail{To: "noor@example.com", Subject: "تم حذف حسابك على Octavo", Body: "नमस्ते Noor,\n.\nMerci à vous."}

func TestSMTPMailerAuthenticatesAndAddressesTheEnvelope(t *testing.T) {
	mailer, recorder := startSMTPServer(t, true)

	require.NoError(t, mailer.SendMail(t.Context(), sampleMail))

	transcript := recorder.getTranscript()
	assert.Equal(t, "octavo:secret", transcript.credentials)
	assert.Equal(t, "hello@example.com", transcript.sender)
	assert.Equal(t, []string{"noor@example.com"}, transcript.recipients)
}

func TestSMTPMailerEncodesSubjectAndBodyAsUTF8Text(t *testing.T) {
	mailer, recorder := startSMTPServer(t, true)

	require.NoError(t, mailer.SendMail(t.Context(), sampleMail))

	message, err := mail.ReadMessage(bytes.NewReader(recorder.getTranscript().data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, "text/plain; charset=UTF-8", message.Header.Get("Content-Type"))
	assert.Equal(t, "تم حذف حسابك على Octavo", subject)
	assert.Equal(t, "नमस्ते Noor,\r\n.\r\nMerci à vous.\r\n", string(body))
}

func TestSMTPMailerSendsNothingWithoutSTARTTLS(t *testing.T) {
	mailer, recorder := startSMTPServer(t, false)

	require.ErrorContains(t, mailer.SendMail(t.Context(), sampleMail), "does not support STARTTLS")
	assert.Zero(t, recorder.getTranscript())
}

func TestSMTPMailerSendsNothingToAnUntrustedCertificate(t *testing.T) {
	mailer, recorder := startSMTPServer(t, true)
	mailer.tlsConfig.RootCAs = x509.NewCertPool()

	require.ErrorAs(t, mailer.SendMail(t.Context(), sampleMail), &x509.UnknownAuthorityError{})
	assert.Zero(t, recorder.getTranscript())
}

func TestSMTPMailerTimesOutWithoutGreeting(t *testing.T) {
	_, mailer := listenForMailer(t)
	mailer.timeout = 200 * time.Millisecond

	assert.ErrorContains(t, mailer.SendMail(t.Context(), sampleMail), os.ErrDeadlineExceeded.Error())
}

func TestSMTPMailerErrorOmitsTheRejectedAddress(t *testing.T) {
	mailer, _ := startSMTPServer(t, true)

	err := mailer.SendMail(t.Context(), Mail{To: unknownAddress})

	assert.EqualError(t, err, "send mail through 127.0.0.1: message rejected with SMTP status 550")
}
