// Transfers between the store and files, buffers and images.

package media

import (
	"bytes"
	"context"
	"errors"
	"io"
	"os"
)

func (s *Service) copyObject(ctx context.Context, destination io.Writer, key string) error {
	object, err := s.store.OpenObject(ctx, key)
	if err != nil {
		return err
	}
	_, err = io.Copy(destination, object)
	return errors.Join(err, object.Close())
}

func (s *Service) putFile(ctx context.Context, key, path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	return s.store.PutObject(ctx, key, file)
}

func (s *Service) putImages(ctx context.Context, prefix string, images []encodedImage) error {
	for _, image := range images {
		if err := s.store.PutObject(ctx, prefix+"/"+image.fileName, bytes.NewReader(image.data)); err != nil {
			return err
		}
	}
	return nil
}
