//go:build integration

package production

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOperatorGrantsAndRevokesTheReviewerRole(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	user := d.signUp(reviewerPhone)

	d.runCommand("grant-reviewer", "0772 300300")
	user.Get("/review/counts").RequireStatus(http.StatusOK)
	d.runCommand("revoke-reviewer", "0772 300300")
	user.Get("/review/counts").RequireStatus(http.StatusForbidden)
}

func TestOperatorMovesAnAccountToANewPhone(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	const newPhone = "+256752400400"
	user := d.signUp(learnerPhone)

	d.runCommand("change-phone", learnerPhone, newPhone)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, user.ID, d.signUp(newPhone).ID)
}
