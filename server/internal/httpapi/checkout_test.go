package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

// checkoutFixture has a learner and a published course of UGX 20,000.
type checkoutFixture struct {
	*apitest.Server
	instructor, buyer apitest.User
	course            apitest.Course
	request           contract.PurchaseRequest
}

func newCheckoutFixture(t *testing.T) checkoutFixture {
	t.Parallel()
	f := checkoutFixture{Server: apitest.NewServer(t)}
	f.instructor, f.buyer = f.CreateInstructor(), f.CreateLearner()
	f.course = f.PublishCourse(f.instructor)
	f.request = f.NewPurchaseRequest(f.course.ID, f.buyer.Phone)
	return f
}

func (f checkoutFixture) sendCheckout() contract.Purchase {
	return apitest.Decode[contract.Purchase](f.buyer.Post("/purchases", f.request), http.StatusCreated)
}

func (f checkoutFixture) isCourseInLibrary() bool {
	return len(apitest.Decode[struct{ Items []any }](f.buyer.Get("/library"), http.StatusOK).Items) == 1
}

func TestCheckoutStartsAPendingPurchaseWithThreeMinutesToApprove(t *testing.T) {
	actual := newCheckoutFixture(t).sendCheckout()

	require.Equal(t, contract.PurchaseStatusPending, actual.Status)
	require.Equal(t, 180, actual.ExpiresInSec)
}

func TestCheckoutAcceptsAPayerNumberAsPeopleTypeIt(t *testing.T) {
	f := newCheckoutFixture(t)
	f.request.PayerPhone = "0701 234-567"

	require.Equal(t, "+256701234567", f.sendCheckout().PayerPhone)
}

func TestCheckoutNamesAPayerNumberThatIsTooShort(t *testing.T) {
	f := newCheckoutFixture(t)
	f.request.PayerPhone = "0772 12345"

	f.buyer.Post("/purchases", f.request).RequireFieldError("payerPhone", contract.FieldErrorCodePhoneTooShort)
}

func TestRepeatedIdempotencyKeyReturnsTheSamePurchaseAfterItSucceeded(t *testing.T) {
	f := newCheckoutFixture(t)
	expected := f.sendCheckout()
	f.DeliverCallbacks()

	require.Equal(t, expected.ID, f.sendCheckout().ID)
	require.Equal(t, 1, f.StandIns.Momo.CountCharges())
}

func TestIdempotencyKeyOfAnotherCourseIsRefused(t *testing.T) {
	f := newCheckoutFixture(t)
	f.sendCheckout()
	f.request.CourseID = f.PublishCourse(f.instructor).ID

	f.buyer.Post("/purchases", f.request).RequireError(http.StatusConflict, contract.ErrorCodeIDConflict)
}

func TestConcurrentCheckoutsOfOneCourseSendOnePrompt(t *testing.T) {
	f := newCheckoutFixture(t)

	actual := apitest.CountOutcomes(8, func(int) apitest.Response {
		request := f.request
		request.IdempotencyKey = uuid.NewString()
		return f.buyer.Post("/purchases", request)
	})

	require.Equal(t, map[contract.ErrorCode]int{"": 8}, actual)
	require.Equal(t, 1, f.StandIns.Momo.CountCharges())
}

func TestCheckoutAtAChangedPriceIsRefusedBeforeAnyCharge(t *testing.T) {
	f := newCheckoutFixture(t)
	f.request.AmountUgx = 15_000

	f.buyer.Post("/purchases", f.request).RequireError(http.StatusConflict, contract.ErrorCodePriceChanged)

	require.Zero(t, f.StandIns.Momo.CountCharges())
}

func TestCheckoutOfAnOwnedCourseIsRefused(t *testing.T) {
	f := newCheckoutFixture(t)
	f.BuyCourse(f.buyer, f.course.ID)

	f.buyer.Post("/purchases", f.request).RequireError(http.StatusConflict, contract.ErrorCodeAlreadyOwned)
}

func TestAuthorCannotBuyTheirOwnCourse(t *testing.T) {
	f := newCheckoutFixture(t)

	f.instructor.Post("/purchases", f.request).RequireError(http.StatusConflict, contract.ErrorCodeOwnCourse)
}

func TestCheckoutOfAnUnlistedDraftOrUnknownCourseIsRefused(t *testing.T) {
	f := newCheckoutFixture(t)
	f.instructor.Post(f.course.GetAuthoringPath()+"/unlisting", nil).RequireStatus(http.StatusOK)

	for _, f.request.CourseID = range []uuid.UUID{f.course.ID, f.CreateDraft(f.instructor).ID, uuid.New()} {
		f.buyer.Post("/purchases", f.request).RequireError(http.StatusConflict, contract.ErrorCodeCourseUnavailable)
	}
}

func TestConcurrentUsersSendOnePayerAtMostFivePrompts(t *testing.T) {
	f := newCheckoutFixture(t)
	var learners []apitest.User
	for range 7 {
		learners = append(learners, f.CreateLearner())
	}

	actual := apitest.CountOutcomes(len(learners), func(index int) apitest.Response {
		return learners[index].Post("/purchases", f.request)
	})

	require.Equal(t, map[contract.ErrorCode]int{"": 5, contract.ErrorCodePromptLimitReached: 2}, actual)
}

func TestPromptLimitEndsTenMinutesAfterTheFirstPrompt(t *testing.T) {
	f := newCheckoutFixture(t)
	for range 5 {
		f.StartPurchase(f.CreateLearner(), f.course.ID, f.buyer.Phone)
		f.Clock.Advance(time.Minute)
	}

	refusal := f.buyer.Post("/purchases", f.request).
		RequireError(http.StatusTooManyRequests, contract.ErrorCodePromptLimitReached)
	require.Equal(t, 300, *refusal.RetryAfterSec)

	f.Clock.Advance(5 * time.Minute)
	f.sendCheckout()
}
