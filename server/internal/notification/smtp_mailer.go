package notification

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/textproto"
	"time"

	gomail "gopkg.in/mail.v2"

	"octavo/server/internal/config"
)

// gomail's own timeout starts after the server's greeting, and this variable is its only hook
// for a deadline that covers the greeting.
func init() {
	gomail.NetDialTimeout = func(network, address string, timeout time.Duration) (net.Conn, error) {
		connection, err := net.DialTimeout(network, address, timeout)
		if err != nil {
			return nil, err
		}
		return connection, connection.SetDeadline(time.Now().Add(timeout))
	}
}

const smtpTimeout = 10 * time.Second

// SMTPMailer sends mail over SMTP, and only over TLS.
type SMTPMailer struct {
	settings  config.SMTP
	tlsConfig *tls.Config
	timeout   time.Duration
}

// NewSMTPMailer returns a mailer that uses implicit TLS on port 465 and STARTTLS on any other.
func NewSMTPMailer(settings config.SMTP) *SMTPMailer {
	return &SMTPMailer{settings: settings, tlsConfig: &tls.Config{ServerName: settings.Host}, timeout: smtpTimeout}
}

// SendMail implements Mailer. gomail takes no context; smtpTimeout bounds each protocol phase.
func (m *SMTPMailer) SendMail(_ context.Context, mail Mail) error {
	message := gomail.NewMessage()
	message.SetHeader("From", m.settings.From)
	message.SetHeader("To", mail.To)
	message.SetHeader("Subject", mail.Subject)
	message.SetBody("text/plain", mail.Body)

	dialer := gomail.NewDialer(m.settings.Host, m.settings.Port, m.settings.Username, m.settings.Password)
	dialer.StartTLSPolicy = gomail.MandatoryStartTLS
	dialer.TLSConfig = m.tlsConfig
	dialer.Timeout = m.timeout
	dialer.RetryFailure = false
	if err := dialer.DialAndSend(message); err != nil {
		return fmt.Errorf("send mail through %s: %w", m.settings.Host, redactRecipient(err))
	}
	return nil
}

// redactRecipient drops the text of a rejection, which usually quotes the recipient's address
// and would be logged.
func redactRecipient(err error) error {
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		if reply, isReply := errors.AsType[*textproto.Error](sendError.Cause); isReply {
			return fmt.Errorf("message rejected with SMTP status %d", reply.Code)
		}
	}
	return err
}
