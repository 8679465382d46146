//go:build integration

package s3_test

import (
	"testing"

	"ensigo/server/internal/adapter/s3"
	"ensigo/server/internal/adapter/s3/s3test"
	"ensigo/server/internal/media/mediatest"
)

func TestStoreContractOnSeaweedFS(t *testing.T) {
	mediatest.RunStoreContract(t, s3.NewStore(s3test.StartServer(t)))
}
