package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
)

func TestEveryOperationAdmitsOnlyItsCallers(t *testing.T) {
	t.Parallel()
	runOnOperations(t, listContractOperations(t), func(t *testing.T, m *marketplace, operation contractOperation) {
		valid, found := m.listOperationCases()[operation.OperationID]
		require.True(t, found, "listOperationCases has no expectation for %s", operation.OperationID)
		sendAs := func(caller apitest.User) int {
			status := caller.Send(operation.method, operation.buildPath(valid, nil), valid.getBody(caller)).Status
			if status < http.StatusMultipleChoices {
				return allowed
			}
			return status
		}

		anonymous := apitest.User{Client: m.server.NewAnonymousClient()}
		actual := access{sendAs(anonymous), sendAs(m.otherLearner), sendAs(m.otherInstructor), sendAs(m.reviewer)}

		assert.Equal(t, valid.expected, actual, operation.OperationID)
		if valid.owner != nil {
			assert.Equal(t, allowed, sendAs(*valid.owner), "%s as the owner", operation.OperationID)
		}
	})
}

func TestEveryReadStaysWithinTheStatementBudget(t *testing.T) {
	t.Parallel()
	m := newMarketplace(t)
	cases := m.listOperationCases()
	for _, operation := range listContractOperations(t) {
		if operation.method != http.MethodGet {
			continue
		}
		valid := cases[operation.OperationID]
		for _, caller := range []apitest.User{m.author, m.buyer, m.reviewer} {
			actual := m.server.CountStatements(func() { caller.Get(operation.buildPath(valid, nil)) })

			assert.LessOrEqual(t, actual, apitest.MaxReadStatementCount, operation.OperationID)
		}
	}
}
