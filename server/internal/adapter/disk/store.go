// Package disk implements media.Store on a local directory, for development and tests.
package disk

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/media"
	"ensigo/server/internal/signedurl"
)

// Options configures a Store.
type Options struct {
	// Directory holds the objects. It is created by the first write.
	Directory string
	// BaseURL is the origin of the server that mounts the Store at RoutePrefix.
	BaseURL string
	// Secret signs URLs.
	Secret []byte
	Clock  clockwork.Clock
}

// Store keeps each object in the file named by its key, and serves its own signed URLs.
type Store struct {
	directory string
	baseURL   string
	signer    signedurl.Signer
	clock     clockwork.Clock
}

// NewStore returns a Store on options.Directory.
func NewStore(options Options) *Store {
	return &Store{
		directory: options.Directory,
		baseURL:   options.BaseURL,
		signer:    signedurl.NewSigner(options.Secret),
		clock:     options.Clock,
	}
}

// PutObject writes a temporary file and renames it, so a reader never sees a partial object.
func (s *Store) PutObject(_ context.Context, key string, body io.ReadSeeker) error {
	path, err := s.resolvePath(key)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return fmt.Errorf("create directory for object %q: %w", key, err)
	}
	temporaryPath := path + "." + rand.Text()
	if err := writeFile(temporaryPath, body); err != nil {
		return errors.Join(fmt.Errorf("write object %q: %w", key, err), os.RemoveAll(temporaryPath))
	}
	return os.Rename(temporaryPath, path)
}

// OpenObject implements media.Store.
func (s *Store) OpenObject(_ context.Context, key string) (io.ReadCloser, error) {
	return s.openFile(key)
}

// DeleteObjects implements media.Store.
func (s *Store) DeleteObjects(_ context.Context, prefix string) error {
	path, err := s.resolvePath(prefix)
	if err != nil {
		return err
	}
	return os.RemoveAll(path)
}

// SignURL implements media.Store.
func (s *Store) SignURL(_ context.Context, key string, signedAt time.Time, lifetime time.Duration) (string, error) {
	return s.baseURL + s.signer.SignPath(RoutePrefix+key, signedAt.Add(lifetime)), nil
}

func (s *Store) openFile(key string) (*os.File, error) {
	path, err := s.resolvePath(key)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("open object %q: %w", key, media.ErrObjectNotFound)
	}
	return file, err
}

func (s *Store) resolvePath(key string) (string, error) {
	relativePath, err := filepath.Localize(key)
	if err != nil || relativePath == "." {
		return "", fmt.Errorf("key %q is not a path inside the store's directory", key)
	}
	return filepath.Join(s.directory, relativePath), nil
}

func writeFile(path string, body io.Reader) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, body)
	return errors.Join(err, file.Close())
}
