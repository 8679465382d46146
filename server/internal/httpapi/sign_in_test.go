package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func TestFirstSignInCreatesALearnerWithAnIncompleteProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateReviewer()

	user := server.SignIn("+256772123456")

	actual := apitest.Decode[contract.User](user.Get("/me"), http.StatusOK)
	assert.Equal(t, contract.User{
		ID: user.ID, Phone: "+256772123456", Enterprises: []contract.Category{},
		Role: contract.RoleLearner, Language: contract.LanguageEn, CreatedAt: apitest.StartTime,
	}, actual)
}
