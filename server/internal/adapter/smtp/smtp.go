// Package smtp implements notification.MailSender with go-mail.
package smtp

import (
	"context"
	"fmt"

	"github.com/wneessen/go-mail"

	"ensigo/server/internal/notification"
)

const implicitTLSPort = 465

// Config locates a mail server. Port 465 uses implicit TLS; any other port requires STARTTLS.
type Config struct {
	Host string
	Port int
	// Username is empty for a server that needs no authentication.
	Username string
	Password string
	From     string
	// DisableTLS is for a relay on the same host.
	DisableTLS bool
}

// Sender opens one connection per email.
type Sender struct {
	client *mail.Client
	from   string
}

// New returns a Sender. It does not connect.
func New(config Config) (*Sender, error) {
	options := []mail.Option{mail.WithPort(config.Port)}
	if config.DisableTLS {
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	} else if config.Port == implicitTLSPort {
		options = append(options, mail.WithSSL())
	}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: config.From}, nil
}

// SendMail returns nil once the server has accepted content.
func (s *Sender) SendMail(ctx context.Context, content notification.Mail) error {
	message := mail.NewMsg()
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set email sender: %w", err)
	}
	if err := message.To(content.To); err != nil {
		return fmt.Errorf("set email recipient: %w", err)
	}
	message.Subject(content.Subject)
	message.SetBodyString(mail.TypeTextPlain, content.Body)
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
