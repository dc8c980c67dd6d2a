package fake

import (
	"context"
	"log/slog"

	"octavo/server/internal/notification"
)

// Mailer logs and records mail instead of sending it.
type Mailer struct {
	recorder[notification.Mail]
	logger *slog.Logger
}

// NewMailer returns a Mailer that writes to logger.
func NewMailer(logger *slog.Logger) *Mailer {
	return &Mailer{logger: logger}
}

// SendMail implements notification.Mailer.
func (m *Mailer) SendMail(ctx context.Context, mail notification.Mail) error {
	if err := m.recordMessage(mail); err != nil {
		return err
	}
	m.logger.InfoContext(ctx, "mail", "to", mail.To, "subject", mail.Subject, "body", mail.Body)
	return nil
}

// ListMails returns the accepted mails, oldest first.
func (m *Mailer) ListMails() []notification.Mail {
	return m.listMessages()
}
