// Temporary directories for transcodes. Each has a lock file, which the operating system releases
// when its worker dies, so any process on the machine can tell an abandoned directory from a busy one.

package media

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"strings"

	"github.com/gofrs/flock"
)

const workDirectoryPrefix = "transcode-"

type workDirectory struct {
	path string
	lock *flock.Flock
}

func newWorkDirectory(path string) workDirectory {
	return workDirectory{path: path, lock: flock.New(path + ".lock")}
}

// createWorkDirectory takes the lock first, so a directory without a held lock is always abandoned.
func createWorkDirectory(parentPath string) (workDirectory, error) {
	path, err := filepath.Abs(filepath.Join(parentPath, workDirectoryPrefix+rand.Text()))
	if err != nil {
		return workDirectory{}, err
	}
	if err := os.MkdirAll(parentPath, 0o750); err != nil {
		return workDirectory{}, err
	}
	directory := newWorkDirectory(path)
	if err := directory.lock.Lock(); err != nil {
		return workDirectory{}, fmt.Errorf("lock %s: %w", path, err)
	}
	if err := os.Mkdir(path, 0o750); err != nil {
		return workDirectory{}, errors.Join(err, directory.remove())
	}
	return directory, nil
}

func (d workDirectory) remove() error {
	return errors.Join(os.RemoveAll(d.path), d.lock.Unlock(), os.RemoveAll(d.lock.Path()))
}

// RemoveAbandonedWorkDirectories removes the temporary files of killed workers on this machine.
// A worker calls it at start-up; each transcode and cleanup does too. A failure is only logged.
func (s *Service) RemoveAbandonedWorkDirectories(ctx context.Context) {
	entries, err := os.ReadDir(s.workDirectory)
	if errors.Is(err, fs.ErrNotExist) {
		return
	}
	for _, entry := range entries {
		if entry.IsDir() && strings.HasPrefix(entry.Name(), workDirectoryPrefix) {
			err = errors.Join(err, newWorkDirectory(filepath.Join(s.workDirectory, entry.Name())).removeIfAbandoned())
		}
	}
	if err != nil {
		slog.ErrorContext(ctx, "remove abandoned work directories", "error", err)
	}
}

func (d workDirectory) removeIfAbandoned() error {
	isAbandoned, err := d.lock.TryLock()
	if !isAbandoned {
		return err
	}
	return d.remove()
}
