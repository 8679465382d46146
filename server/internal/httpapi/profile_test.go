package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func updateProfile(user apitest.User, update apitest.Object) contract.User {
	return apitest.Decode[contract.User](user.Patch("/me", update), http.StatusOK)
}

func TestProfileIsCompleteWithANameAndADistrict(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(signInPhone)

	assert.False(t, updateProfile(user, apitest.Object{"name": "Sarah"}).IsProfileComplete)
	assert.True(t, updateProfile(user, apitest.Object{"district": "Gulu"}).IsProfileComplete)
}

func TestProfileUpdateKeepsAbsentProperties(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()
	expected := updateProfile(user, apitest.Object{"enterprises": []string{"dairy"}, "language": "lg"})

	assert.Equal(t, expected, updateProfile(user, apitest.Object{}))
}

func TestNameIsCleanedAndOtherwiseStoredAsTyped(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	actual := updateProfile(user, apitest.Object{"name": "  Ŋŋoma\u00a0 O'Brien'); -- 🐓\n"})

	assert.Equal(t, "Ŋŋoma O'Brien'); -- 🐓", actual.Name)
}

func TestBlankNameIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	user.Patch("/me", apitest.Object{"name": " \u200b "}).RequireFieldError("name", contract.FieldErrorCodeRequired)
}

func TestRepeatedEnterpriseIsStoredOnce(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	actual := updateProfile(user, apitest.Object{"enterprises": []string{"dairy", "poultry", "dairy"}})

	assert.Equal(t, []contract.Category{contract.CategoryDairy, contract.CategoryPoultry}, actual.Enterprises)
}

func TestEnterprisesCanBeCleared(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()
	updateProfile(user, apitest.Object{"enterprises": []string{"dairy"}})

	assert.Empty(t, updateProfile(user, apitest.Object{"enterprises": []string{}}).Enterprises)
}

func TestUserCannotSetTheirRoleOrPhone(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()
	expected := updateProfile(user, apitest.Object{})

	assert.Equal(t, expected, updateProfile(user, apitest.Object{"role": "reviewer", "phone": signInPhone}))
}

func TestClientConfigReportsTheSettings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Settings{"MINIMUM_APP_VERSION": "1.4.0", "SUPPORT_PHONE": "+256414123456"})

	actual := apitest.Decode[contract.ClientConfig](server.NewAnonymousClient().Get("/config"), http.StatusOK)

	assert.Equal(t, "1.4.0", actual.MinimumAppVersion)
	assert.Equal(t, new("+256414123456"), actual.SupportPhone)
}
