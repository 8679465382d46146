package main

import (
	"crypto/rand"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ensigo/server/dev/devenv"
	"ensigo/server/internal/adapter/airtel/airteltest"
	"ensigo/server/internal/adapter/mtn"
	"ensigo/server/internal/adapter/mtn/mtntest"
	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/ledger/ledgertest"
	"ensigo/server/internal/purchase"
)

// commandFixture has one unresolved purchase, and the environment of a production command.
type commandFixture struct {
	*ledgertest.Fixture
	mtnServer *mtntest.Server
	started   purchase.Purchase
}

func newCommandFixture(t *testing.T) commandFixture {
	clock, databaseURL := clockwork.NewFakeClockAt(ledgertest.StartTime), databasetest.CreateDatabase(t)
	f := commandFixture{
		Fixture:   ledgertest.NewOnDatabase(t, databasetest.Connect(t, databaseURL, clock), clock),
		mtnServer: mtntest.Start(t),
	}
	f.Purchase.Gateway = mtn.NewGateway(f.mtnServer.GetOptions("https://api.ensigo.test"), clock)
	f.started = f.StartPurchase(f.CreateLearner(), f.CreateCourse(f.CreateInstructor(), 20_000))
	setEnvironment(t, databaseURL, f.mtnServer)
	return f
}

func setEnvironment(t *testing.T, databaseURL string, mtnServer *mtntest.Server) {
	unusedServer := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(unusedServer.Close)
	environment := map[string]string{
		"DATABASE_URL": databaseURL, "REDIS_URL": devenv.GetRedisURL(),
		"SMTP_HOST": "127.0.0.1", "SMTP_FROM": "alerts@ensigo.example", "STAFF_EMAIL": "staff@ensigo.example",
	}
	for _, name := range []string{"PUBLIC_URL", "S3_ENDPOINT", "KANNEL_URL", "EXPO_PUSH_URL"} {
		environment[name] = unusedServer.URL
	}
	for _, name := range []string{
		"SESSION_SECRET", "URL_SIGNING_SECRET", "KANNEL_USERNAME", "KANNEL_PASSWORD",
		"S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY",
	} {
		environment[name] = rand.Text() + rand.Text()
	}
	maps.Copy(environment, mtnServer.GetEnvironment())
	maps.Copy(environment, airteltest.Start(t).GetEnvironment())
	for name, value := range environment {
		t.Setenv(name, value)
	}
}

// captureCommand runs a command, requires its exit code, and returns its standard output.
func captureCommand(t *testing.T, expectedExitCode int, arguments ...string) string {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "stdout"))
	require.NoError(t, err)
	defer file.Close()

	stdout := os.Stdout
	os.Stdout = file
	actualExitCode := runCommand(arguments)
	os.Stdout = stdout

	require.Equal(t, expectedExitCode, actualExitCode)
	output, err := os.ReadFile(file.Name())
	require.NoError(t, err)
	return string(output)
}

func TestRecheckPaymentSettlesADebitWhoseCallbackWasLost(t *testing.T) {
	f := newCommandFixture(t)
	f.mtnServer.CompleteCharges("")

	actual := captureCommand(t, 0, "recheck-payment", f.started.Reference.String(), "grace")

	require.Contains(t, actual, "succeeded")
	require.Equal(t, purchase.StatusSucceeded, f.GetPurchase(f.started.ID).Status)
}

func TestListPaymentsShowsWhoRecheckedAPayment(t *testing.T) {
	f := newCommandFixture(t)
	captureCommand(t, 0, "recheck-payment", f.started.Reference.String(), "grace")

	actual := captureCommand(t, 0, "list-payments", "reference", f.started.Reference.String())

	require.Contains(t, actual, `recheck by "grace"`)
}

func TestResolvePaymentRecordsTheOperatorsOutcome(t *testing.T) {
	f := newCommandFixture(t)

	captureCommand(t, 0, "resolve-payment", f.started.Reference.String(), "succeeded", "grace", "Statement line 7")

	require.Equal(t, purchase.StatusSucceeded, f.GetPurchase(f.started.ID).Status)
}

func TestListPaymentsPrintsAnUnresolvedPurchase(t *testing.T) {
	f := newCommandFixture(t)

	require.Contains(t, captureCommand(t, 0, "list-payments", "unresolved"), f.started.Reference.String())
}

func TestAuditLedgerNamesAViolationAndFails(t *testing.T) {
	f := newCommandFixture(t)
	require.NoError(t, f.DB.Exec("UPDATE purchases SET status = 'succeeded', settled_at = created_at").Error)

	require.Contains(t, captureCommand(t, exitFailure, "audit-ledger"), f.started.Reference.String()+" violates")
}
