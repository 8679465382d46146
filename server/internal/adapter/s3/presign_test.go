package s3_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/s3"
)

func TestSignURLUsesThePublicEndpointAndTheGivenTime(t *testing.T) {
	store := s3.NewStore(s3.Options{
		Endpoint: "http://internal.test", PublicEndpoint: "https://media.test",
		Region: "us-east-1", Bucket: "bucket", AccessKeyID: "key", SecretAccessKey: "secret",
	})

	signedURL, err := store.SignURL(t.Context(), "a/video.mp4", time.Date(2027, 1, 2, 3, 4, 5, 0, time.UTC), time.Hour)

	require.NoError(t, err)
	actual, err := url.Parse(signedURL)
	require.NoError(t, err)
	require.Equal(t, "media.test/bucket/a/video.mp4", actual.Host+actual.Path)
	require.Equal(t, "20270102T030405Z", actual.Query().Get("X-Amz-Date"))
	require.Equal(t, "3600", actual.Query().Get("X-Amz-Expires"))
}
