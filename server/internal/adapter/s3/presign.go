// Presigned URLs with a caller-chosen signing time.

package s3

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	awss3 "github.com/aws/aws-sdk-go-v2/service/s3"
)

// SignURL implements media.Store.
func (s *Store) SignURL(ctx context.Context, key string, signedAt time.Time, lifetime time.Duration) (string, error) {
	presignClient := awss3.NewPresignClient(s.publicClient, func(options *awss3.PresignOptions) {
		options.Expires = lifetime
		options.Presigner = fixedTimePresigner{signedAt: signedAt}
	})
	request, err := presignClient.PresignGetObject(ctx, &awss3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if err != nil {
		return "", fmt.Errorf("presign object %q: %w", key, err)
	}
	return request.URL, nil
}

// fixedTimePresigner signs at signedAt instead of the current time, so that the URL is reproducible.
type fixedTimePresigner struct {
	signedAt time.Time
}

func (p fixedTimePresigner) PresignHTTP(
	ctx context.Context, credentials aws.Credentials, request *http.Request,
	payloadHash, service, region string, _ time.Time, options ...func(*v4.SignerOptions),
) (string, http.Header, error) {
	signer := v4.NewSigner(func(options *v4.SignerOptions) { options.DisableURIPathEscaping = true })
	return signer.PresignHTTP(ctx, credentials, request, payloadHash, service, region, p.signedAt, options...)
}
