//go:build integration

// Package production tests the production binary, as an API and a worker process, on PostgreSQL,
// Redis, SeaweedFS, Kannel and the local Mobile Money servers.
package production

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

var binaryPath string

func TestMain(m *testing.M) {
	if err := buildAndRun(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func buildAndRun(m *testing.M) error {
	directory, err := os.MkdirTemp("", "ensigo-binary-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)

	binaryPath = filepath.Join(directory, "ensigo")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "ensigo/server/cmd/ensigo").CombinedOutput(); err != nil {
		return fmt.Errorf("build cmd/ensigo: %w\n%s", err, output)
	}
	m.Run()
	return nil
}
