package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func TestCostlyOperationsAreRateLimited(t *testing.T) {
	t.Parallel()
	for operationID, setting := range map[string]string{
		"createUpload": "UPLOADS_PER_HOUR", "saveUploadChunk": "CHUNKS_PER_MINUTE", "savePhoto": "PHOTOS_PER_HOUR",
		"createThread": "MESSAGES_PER_MINUTE", "createMessage": "MESSAGES_PER_MINUTE",
	} {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			operations := listContractOperations(t)
			index := slices.IndexFunc(operations, func(o contractOperation) bool { return o.OperationID == operationID })
			operation := operations[index]
			user := apitest.NewServer(t, apitest.Settings{setting: "1"}).CreateLearner()
			path := operation.buildPath(operationCase{}, nil)
			require.NotEqual(t, http.StatusTooManyRequests, user.Send(operation.method, path, nil).Status)

			actual := user.Send(operation.method, path, nil).
				RequireError(http.StatusTooManyRequests, contract.ErrorCodeRateLimited)

			assert.NotNil(t, actual.RetryAfterSec)
		})
	}
}

// createUserAtSearchLimit returns a user whose latest search was refused.
func createUserAtSearchLimit(t *testing.T) (*apitest.Server, apitest.User) {
	server := apitest.NewServer(t, apitest.Settings{"SEARCHES_PER_MINUTE": "1"})
	user := server.CreateLearner()
	user.Get("/courses?query=pigs").RequireStatus(http.StatusOK)
	user.Get("/courses?query=pigs").RequireError(http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
	return server, user
}

func TestSearchLimitDoesNotApplyToBrowsing(t *testing.T) {
	t.Parallel()
	_, user := createUserAtSearchLimit(t)

	user.Get("/courses").RequireStatus(http.StatusOK)
}

func TestSearchLimitOfOneUserDoesNotApplyToAnother(t *testing.T) {
	t.Parallel()
	server, _ := createUserAtSearchLimit(t)

	server.CreateLearner().Get("/courses?query=pigs").RequireStatus(http.StatusOK)
}
