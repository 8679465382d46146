// Package s3 implements media.Store on a private bucket of any S3-compatible server.
package s3

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	awss3 "github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"golang.org/x/sync/errgroup"

	"ensigo/server/internal/media"
)

const maxConcurrentDeletions = 8

// Options configures a Store.
type Options struct {
	// Endpoint is the server's URL as the API and the worker reach it.
	Endpoint string
	// PublicEndpoint is the server's URL as phones reach it. It defaults to Endpoint.
	PublicEndpoint  string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// Store implements media.Store.
type Store struct {
	client       *awss3.Client
	publicClient *awss3.Client
	bucket       string
}

// NewStore returns a Store on options.Bucket, which must exist. It makes no request.
func NewStore(options Options) *Store {
	return &Store{
		client:       NewClient(options, options.Endpoint),
		publicClient: NewClient(options, cmp.Or(options.PublicEndpoint, options.Endpoint)),
		bucket:       options.Bucket,
	}
}

// NewClient returns an SDK client for endpoint with the region and credentials of options.
func NewClient(options Options, endpoint string) *awss3.Client {
	return awss3.New(awss3.Options{
		BaseEndpoint: aws.String(endpoint),
		UsePathStyle: true,
		Region:       options.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(options.AccessKeyID, options.SecretAccessKey, ""),
		// Several S3-compatible servers reject the CRC32 trailer that the SDK sends by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
}

// PutObject implements media.Store.
func (s *Store) PutObject(ctx context.Context, key string, body io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &awss3.PutObjectInput{
		Bucket:      &s.bucket,
		Key:         &key,
		Body:        body,
		ContentType: aws.String(media.GetContentType(key)),
	})
	if err != nil {
		return fmt.Errorf("put object %q: %w", key, err)
	}
	return nil
}

// OpenObject implements media.Store.
func (s *Store) OpenObject(ctx context.Context, key string) (io.ReadCloser, error) {
	output, err := s.client.GetObject(ctx, &awss3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = media.ErrObjectNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open object %q: %w", key, err)
	}
	return output.Body, nil
}

// DeleteObjects implements media.Store.
func (s *Store) DeleteObjects(ctx context.Context, prefix string) error {
	paginator := awss3.NewListObjectsV2Paginator(s.client, &awss3.ListObjectsV2Input{
		Bucket: &s.bucket,
		Prefix: aws.String(prefix + "/"),
	})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list objects with prefix %q: %w", prefix, err)
		}
		if err := s.deleteListedObjects(ctx, page.Contents); err != nil {
			return fmt.Errorf("delete objects with prefix %q: %w", prefix, err)
		}
	}
	return nil
}

// deleteListedObjects sends one request per object, because S3-compatible servers disagree on
// the checksum that a batch deletion requires.
func (s *Store) deleteListedObjects(ctx context.Context, objects []types.Object) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentDeletions)
	for _, object := range objects {
		group.Go(func() error {
			_, err := s.client.DeleteObject(ctx, &awss3.DeleteObjectInput{Bucket: &s.bucket, Key: object.Key})
			return err
		})
	}
	return group.Wait()
}
