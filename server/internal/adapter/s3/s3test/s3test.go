// Package s3test starts a SeaweedFS server, the `weed` program on PATH, for integration tests.
package s3test

import (
	"encoding/json"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	awss3 "github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/s3"
	"ensigo/server/internal/porttest"
)

const startupTimeout = 2 * time.Minute

// StartServer runs SeaweedFS on loopback until the test ends, and returns the options of an empty
// private bucket.
func StartServer(t testing.TB) s3.Options {
	t.Helper()
	directory := t.TempDir()
	options := s3.Options{Region: "us-east-1", Bucket: "media", AccessKeyID: "test-key", SecretAccessKey: "test-secret"}

	arguments := []string{
		"-logtostderr", "server", "-dir=" + directory, "-ip=127.0.0.1", "-ip.bind=127.0.0.1",
		"-master.telemetry=false", "-master.peers=none", "-master.volumeSizeLimitMB=1024",
		"-volume.max=16", "-volume.minFreeSpace=0",
		"-s3", "-s3.ip.bind=127.0.0.1", "-s3.port.iceberg=0", "-s3.config=" + writeIdentities(t, directory, options),
		"-filer.localSocket=" + filepath.Join(directory, "filer.sock"),
		"-s3.localSocket=" + filepath.Join(directory, "s3.sock"),
	}
	portFlags := []string{
		"s3.port", "s3.port.grpc", "master.port", "master.port.grpc",
		"volume.port", "volume.port.grpc", "filer.port", "filer.port.grpc",
	}
	ports := porttest.FindFreePorts(t, len(portFlags))
	for index, flag := range portFlags {
		arguments = append(arguments, "-"+flag+"="+ports[index])
	}
	options.Endpoint = "http://127.0.0.1:" + ports[0]

	startProcess(t, directory, arguments)
	createBucket(t, options)
	return options
}

func writeIdentities(t testing.TB, directory string, options s3.Options) string {
	t.Helper()
	data, err := json.Marshal(map[string]any{"identities": []any{map[string]any{
		"name":        "test",
		"actions":     []string{"Admin", "Read", "Write", "List"},
		"credentials": []any{map[string]string{"accessKey": options.AccessKeyID, "secretKey": options.SecretAccessKey}},
	}}})
	require.NoError(t, err)
	path := filepath.Join(directory, "identities.json")
	require.NoError(t, os.WriteFile(path, data, 0o600))
	return path
}

func startProcess(t testing.TB, directory string, arguments []string) {
	t.Helper()
	var output strings.Builder
	command := exec.CommandContext(t.Context(), "weed", arguments...)
	command.Dir = directory
	command.Stderr = &output
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		// The test's context has ended, which kills the process.
		if err := command.Wait(); t.Failed() {
			t.Logf("weed ended with %v:\n%s", err, output.String())
		}
	})
}

// createBucket also writes an object, because the volume server becomes ready after the S3 gateway.
func createBucket(t testing.TB, options s3.Options) {
	t.Helper()
	client, store := s3.NewClient(options, options.Endpoint), s3.NewStore(options)
	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		_, err := client.CreateBucket(t.Context(), &awss3.CreateBucketInput{Bucket: &options.Bucket})
		require.NoError(attempt, err)
	}, startupTimeout, 200*time.Millisecond)
	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		require.NoError(attempt, store.PutObject(t.Context(), "readiness/probe", strings.NewReader(strings.Repeat("x", 4096))))
	}, startupTimeout, 200*time.Millisecond)
	require.NoError(t, store.DeleteObjects(t.Context(), "readiness"))
}
