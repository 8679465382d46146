//go:build integration

// A complete deployment for one test. Every external address is a server that the test starts.

package production

import (
	"crypto/rand"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"slices"
	"strings"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/adapter/airtel/airteltest"
	"ensigo/server/internal/adapter/kannel/kanneltest"
	"ensigo/server/internal/adapter/mtn/mtntest"
	"ensigo/server/internal/adapter/s3/s3test"
	"ensigo/server/internal/apitest"
	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/porttest"
)

type deployment struct {
	t           *testing.T
	url         string
	environment []string
	db          *gorm.DB
	kannel      *kanneltest.Gateway
	mtn         *mtntest.Server

	api, worker, redis                  *process
	databaseProxy, storeProxy, smsProxy *faultProxy
}

func startDeployment(t *testing.T) *deployment {
	d := &deployment{t: t, kannel: kanneltest.Start(t), mtn: mtntest.Start(t)}
	store, databaseURL := s3test.StartServer(t), databasetest.CreateDatabase(t)
	d.db = databasetest.Connect(t, databaseURL, clockwork.NewRealClock())
	// Push and email have their own adapter tests; here both reach a server that refuses them.
	refusingServer := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(refusingServer.Close)

	ports := porttest.FindFreePorts(t, 4)
	getAddress := func(index int) string { return "127.0.0.1:" + ports[index] }
	redisAddress, apiAddress := getAddress(0), getAddress(1)
	apiMetricsAddress, workerMetricsAddress := getAddress(2), getAddress(3)
	d.url = "http://" + apiAddress

	settings := map[string]string{
		"PATH":                 os.Getenv("PATH"),
		"PUBLIC_URL":           d.url,
		"HTTP_ADDRESS":         apiAddress,
		"REDIS_URL":            "redis://" + redisAddress,
		"SESSION_SECRET":       rand.Text() + rand.Text(),
		"URL_SIGNING_SECRET":   rand.Text() + rand.Text(),
		"TRANSCODE_DIRECTORY":  t.TempDir(),
		"S3_BUCKET":            store.Bucket,
		"S3_ACCESS_KEY_ID":     store.AccessKeyID,
		"S3_SECRET_ACCESS_KEY": store.SecretAccessKey,
		"KANNEL_USERNAME":      d.kannel.Config.Username,
		"KANNEL_PASSWORD":      d.kannel.Config.Password,
		"EXPO_PUSH_URL":        refusingServer.URL,
		"SMTP_HOST":            "127.0.0.1",
		"SMTP_PORT":            strings.TrimPrefix(refusingServer.URL, "http://127.0.0.1:"),
		"SMTP_FROM":            "alerts@ensigo.example",
		"STAFF_EMAIL":          "staff@ensigo.example",
	}
	d.databaseProxy, settings["DATABASE_URL"] = proxyURL(t, databaseURL)
	d.storeProxy, settings["S3_ENDPOINT"] = proxyURL(t, store.Endpoint)
	d.smsProxy, settings["KANNEL_URL"] = proxyURL(t, d.kannel.Config.URL)
	maps.Copy(settings, d.mtn.GetEnvironment())
	maps.Copy(settings, airteltest.Start(t).GetEnvironment())
	for name, value := range settings {
		d.environment = append(d.environment, name+"="+value)
	}

	d.runCommand("migrate")
	d.redis = startProcess(t, redisAddress, nil, "redis-server", "--bind", "127.0.0.1", "--port", ports[0], "--save", "")
	d.api = d.startCommand("serve", apiMetricsAddress)
	d.worker = d.startCommand("run-worker", workerMetricsAddress)
	return d
}

func (d *deployment) startCommand(name, metricsAddress string) *process {
	environment := append(slices.Clone(d.environment), "METRICS_ADDRESS="+metricsAddress)
	return startProcess(d.t, metricsAddress, environment, binaryPath, name)
}

// runCommand requires that the command succeeds. "audit-ledger" thus asserts a consistent ledger.
func (d *deployment) runCommand(arguments ...string) {
	d.t.Helper()
	command := exec.Command(binaryPath, arguments...)
	command.Env = d.environment
	output, err := command.CombinedOutput()
	require.NoError(d.t, err, "%s", output)
}

func (d *deployment) newClient() apitest.Client {
	return apitest.Client{T: d.t, BaseURL: d.url}
}

func (d *deployment) readMetrics(source *process) string {
	response := d.newClient().Get("http://" + source.address + "/metrics")
	response.RequireStatus(http.StatusOK)
	return string(response.Body)
}

// countRows counts the rows of from, which is a table name with an optional WHERE clause.
func (d *deployment) countRows(from string) int {
	var rowCount int
	require.NoError(d.t, d.db.Raw("SELECT count(*) FROM "+from).Scan(&rowCount).Error)
	return rowCount
}

// restartWorker kills the worker and empties Redis, so that only PostgreSQL remembers the work.
func (d *deployment) restartWorker() {
	d.worker.kill()
	d.redis.kill()
	d.expireLeases()
	d.redis.start()
	d.worker.start()
}

// expireLeases replaces the minute's wait until an interrupted transcode is due again.
func (d *deployment) expireLeases() {
	require.NoError(d.t, d.db.Exec("UPDATE videos SET lease_expires_at = now() WHERE lease_expires_at IS NOT NULL").Error)
}
