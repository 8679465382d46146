//go:build integration

package s3_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/s3"
	"ensigo/server/internal/adapter/s3/s3test"
	"ensigo/server/internal/media/mediatest"
)

func TestStoreOnSeaweedFS(t *testing.T) {
	options := s3test.StartServer(t)

	mediatest.RunStoreContract(t, s3.NewStore(options))

	t.Run("CheckBucket accepts the configured bucket", func(t *testing.T) {
		require.NoError(t, s3.NewStore(options).CheckBucket(t.Context()))
	})
	t.Run("CheckBucket names a missing bucket", func(t *testing.T) {
		otherOptions := options
		otherOptions.Bucket = "missing"

		require.ErrorContains(t, s3.NewStore(otherOptions).CheckBucket(t.Context()), `bucket "missing"`)
	})
}
