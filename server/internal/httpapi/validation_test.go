package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func TestEveryInvalidFieldIsNamedWithItsLimit(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	response := user.Patch("/me", apitest.Object{"name": strings.Repeat("a", 81), "enterprises": []any{"dairy", 7}})

	assert.Equal(t, new(int64(80)), response.RequireFieldError("name", contract.FieldErrorCodeTooLong).Limit)
	response.RequireFieldError("enterprises.1", contract.FieldErrorCodeInvalid)
}

func TestLengthLimitCountsAnEmojiAsOneCharacter(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	user.Patch("/me", apitest.Object{"name": strings.Repeat("🐓", 80)}).RequireStatus(http.StatusOK)
}

func TestMissingPropertyIsNamed(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	client.Post("/auth/codes", apitest.Object{}).RequireFieldError("phone", contract.FieldErrorCodeRequired)
}

func TestEmptyQueryParameterCountsAsAbsent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.PublishCourse(server.CreateInstructor())

	actual := listCatalogTitles(server.NewAnonymousClient(), "category=&query=&instructorId=&limit=")

	assert.Equal(t, []string{apitest.CourseTitle}, actual)
}

func TestValidationErrorDoesNotQuoteTheValue(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	response := client.Post("/auth/codes", apitest.Object{"phone": 772123456})

	response.RequireFieldError("phone", contract.FieldErrorCodeInvalid)
	assert.NotContains(t, string(response.Body), "772123456")
}

func TestUndecodableBodyIsMalformed(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	for _, body := range []any{nil, apitest.RawJSON(`{"name":`), apitest.RawJSON("{\"name\":\"\xff\"}"), []byte(`{}`)} {
		user.Patch("/me", body).RequireError(http.StatusBadRequest, contract.ErrorCodeMalformedRequest)
	}
}

func TestNULInABodyOrQueryNamesTheField(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	user.Patch("/me", apitest.Object{"name": "Sarah\x00"}).RequireFieldError("name", contract.FieldErrorCodeInvalid)
	user.Get("/courses?query=pig%00").RequireFieldError("query", contract.FieldErrorCodeInvalid)
}

func TestTextThatSpellsTheNULEscapeIsAccepted(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	assert.Equal(t, `\u0000`, updateProfile(user, apitest.Object{"name": `\u0000`}).Name)
}

func TestPropertyInAnotherCaseDoesNotEscapeValidation(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	response := user.Patch("/me", apitest.RawJSON(`{"district":"Gulu","DISTRICT":"Nairobi"}`))

	assert.Equal(t, new(contract.DistrictGulu), apitest.Decode[contract.User](response, http.StatusOK).District)
}

func TestJSONBodyOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	response := user.Patch("/me", apitest.Object{"name": strings.Repeat("a", 256<<10)})

	response.RequireError(http.StatusRequestEntityTooLarge, contract.ErrorCodeBodyTooLarge)
}

func TestBodyOfUndeclaredLengthIsLimitedToo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	bodyOfUnknownLength := io.MultiReader(strings.NewReader(strings.Repeat(" ", 257<<10)))

	response, err := http.Post(server.URL+"/v1/auth/codes", "application/json", bodyOfUnknownLength)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestUnknownRouteAndMethodUseTheErrorFormat(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	client.Get("/unknown").RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
	client.Delete("/config").RequireError(http.StatusMethodNotAllowed, contract.ErrorCodeMethodNotAllowed)
}
