package smtp_test

import (
	"bytes"
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"net/netip"
	"testing"

	smtpserver "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/smtp"
	"ensigo/server/internal/notification"
)

const staffEmail = "staff@example.org"

// mailbox is an SMTP session that accepts mail for staffEmail only.
type mailbox chan []byte

func (mailbox) Reset()                                     {}
func (mailbox) Logout() error                              { return nil }
func (mailbox) Mail(string, *smtpserver.MailOptions) error { return nil }

func (mailbox) Rcpt(address string, _ *smtpserver.RcptOptions) error {
	if address != staffEmail {
		return &smtpserver.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	return nil
}

func (m mailbox) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	m <- data
	return err
}

// startServer starts an SMTP server with no TLS, and returns a Sender for it.
func startServer(t *testing.T, disableTLS bool) (*smtp.Sender, mailbox) {
	received := make(mailbox, 1)
	server := smtpserver.NewServer(smtpserver.BackendFunc(func(*smtpserver.Conn) (smtpserver.Session, error) {
		return received, nil
	}))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serveErrors := make(chan error)
	go func() { serveErrors <- server.Serve(listener) }()
	t.Cleanup(func() {
		assert.NoError(t, server.Close())
		assert.NoError(t, <-serveErrors)
	})

	port := int(netip.MustParseAddrPort(listener.Addr().String()).Port())
	sender, err := smtp.New(smtp.Config{Host: "127.0.0.1", Port: port, From: "ensigo@example.org", DisableTLS: disableTLS})
	require.NoError(t, err)
	return sender, received
}

func TestMailArrivesWithItsSubjectAndUnicodeBody(t *testing.T) {
	sender, received := startServer(t, true)

	require.NoError(t, sender.SendMail(t.Context(), notification.Mail{To: staffEmail, Subject: "Overdue", Body: "Ŋŋaali 🐔"}))

	actual, err := mail.ReadMessage(bytes.NewReader(<-received))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(actual.Body))
	require.NoError(t, err)
	assert.Equal(t, "Overdue", actual.Header.Get("Subject"))
	assert.Equal(t, "Ŋŋaali 🐔\r\n", string(body))
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	sender, received := startServer(t, true)

	require.NoError(t, sender.SendMail(t.Context(), notification.Mail{To: staffEmail, Subject: "Layers\r\nX-Extra: 1"}))

	actual, err := mail.ReadMessage(bytes.NewReader(<-received))
	require.NoError(t, err)
	assert.Empty(t, actual.Header.Get("X-Extra"))
}

func TestRefusedRecipientIsAnError(t *testing.T) {
	sender, _ := startServer(t, true)

	err := sender.SendMail(t.Context(), notification.Mail{To: "nobody@example.org"})

	assert.ErrorContains(t, err, "no such mailbox")
}

func TestServerWithoutTLSIsRefusedByDefault(t *testing.T) {
	sender, _ := startServer(t, false)

	err := sender.SendMail(t.Context(), notification.Mail{To: staffEmail})

	assert.ErrorContains(t, err, "STARTTLS")
}
