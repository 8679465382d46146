package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/purchase"
)

const (
	failingPayer      = "+256772990001"
	silentPayer       = "+256772990002"
	latePayer         = "+256772990003"
	lostCallbackPayer = "+256772990004"
)

func (f checkoutFixture) listNotificationKinds(user apitest.User) (kinds []notification.Kind) {
	require.NoError(f.T, f.DB.Model(&notification.Notification{}).Where("user_id = ?", user.ID).Pluck("kind", &kinds).Error)
	return kinds
}

func TestPaidCourseIsInTheLibraryAndEarnsTheInstructorThreeQuarters(t *testing.T) {
	f := newCheckoutFixture(t)

	f.BuyCourse(f.buyer, f.course.ID)

	require.True(t, f.isCourseInLibrary())
	require.EqualValues(t, 15_000, f.instructor.GetEarnings().PendingUgx)
}

func TestBuyerGetsAnSmsReceiptWithTheReferenceThatTheAppShows(t *testing.T) {
	f := newCheckoutFixture(t)
	paid := f.BuyCourse(f.buyer, f.course.ID)

	f.RunDueTasks()

	actual := f.StandIns.Sms.ListMessages(f.buyer.Phone)[0].Text
	require.Contains(t, actual, "UGX 20,000")
	require.Contains(t, actual, paid.Reference)
}

func TestFailedPurchaseShowsItsReason(t *testing.T) {
	f := newCheckoutFixture(t)
	started := f.StartPurchase(f.buyer, f.course.ID, failingPayer)

	f.DeliverCallbacks()

	actual := f.buyer.GetPurchase(started.ID)
	require.Equal(t, contract.PurchaseStatusFailed, actual.Status)
	require.Equal(t, contract.PaymentFailureInsufficientFunds, *actual.Failure)
}

func TestFailedPurchaseCanBeRetriedAtOnce(t *testing.T) {
	f := newCheckoutFixture(t)
	failed := f.StartPurchase(f.buyer, f.course.ID, failingPayer)
	f.DeliverCallbacks()

	require.NotEqual(t, failed.ID, f.sendCheckout().ID)
}

func TestSilentPurchaseExpiresAfterThreeMinutesWithoutAWorker(t *testing.T) {
	f := newCheckoutFixture(t)
	started := f.StartPurchase(f.buyer, f.course.ID, silentPayer)

	f.Clock.Advance(purchase.ApprovalTimeout - time.Second)
	require.Equal(t, contract.PurchaseStatusPending, f.buyer.GetPurchase(started.ID).Status)

	f.Clock.Advance(time.Second)
	require.Equal(t, contract.PurchaseStatusExpired, f.buyer.GetPurchase(started.ID).Status)
	require.False(t, f.isCourseInLibrary())
}

func TestLateCallbackGrantsTheCourseAndTellsTheBuyer(t *testing.T) {
	f := newCheckoutFixture(t)
	started := f.StartPurchase(f.buyer, f.course.ID, latePayer)

	f.Clock.Advance(fake.LateChargeDelay)
	f.DeliverCallbacks()

	require.True(t, f.buyer.GetPurchase(started.ID).IsLate)
	require.True(t, f.isCourseInLibrary())
	require.Contains(t, f.listNotificationKinds(f.buyer), notification.KindLatePayment)
}

func TestDebitWithALostCallbackIsFoundByReconciliation(t *testing.T) {
	f := newCheckoutFixture(t)
	f.StartPurchase(f.buyer, f.course.ID, lostCallbackPayer)
	f.DeliverCallbacks()
	require.False(t, f.isCourseInLibrary())

	f.Clock.Advance(20 * time.Second)
	f.RunDueTasks()

	require.True(t, f.isCourseInLibrary())
}

// payTwice returns an expired purchase that latePayer pays after its retry has succeeded.
func (f checkoutFixture) payTwice() contract.Purchase {
	late := f.StartPurchase(f.buyer, f.course.ID, latePayer)
	f.Clock.Advance(purchase.ApprovalTimeout)
	f.BuyCourse(f.buyer, f.course.ID)
	f.RunDueTasks()
	f.Clock.Advance(time.Minute)
	f.DeliverCallbacks()
	return late
}

func TestBuyerWithNoPushTokenIsToldOfARefundBySms(t *testing.T) {
	f := newCheckoutFixture(t)
	f.payTwice()

	f.RunDueTasks()

	require.Contains(t, f.StandIns.Sms.ListMessages(f.buyer.Phone)[0].Text, "sending UGX 20,000 back")
}

func TestLatePaymentAfterAPaidRetryIsRefundedToItsPayer(t *testing.T) {
	f := newCheckoutFixture(t)
	late := f.payTwice()

	f.RunDueTasks()

	require.Equal(t, contract.TransferStatusSent, f.buyer.GetPurchase(late.ID).Refund.Status)
	require.Equal(t, latePayer, f.StandIns.Momo.ListSentPayouts()[0].Phone)
	require.EqualValues(t, 20_000, f.instructor.GetEarnings().GrossUgx)
}

func TestPaymentAfterUnlistingIsHonoured(t *testing.T) {
	f := newCheckoutFixture(t)
	f.sendCheckout()
	f.instructor.Post(f.course.GetAuthoringPath()+"/unlisting", nil).RequireStatus(http.StatusOK)

	f.DeliverCallbacks()

	require.True(t, f.isCourseInLibrary())
}

func TestPaymentAfterAPriceChangeIsHonouredAtTheAmountCharged(t *testing.T) {
	f := newCheckoutFixture(t)
	f.sendCheckout()
	f.course.Draft.Details.PriceUgx = 40_000
	f.PublishDraft(f.SaveDraft(f.course))

	f.DeliverCallbacks()

	require.EqualValues(t, 20_000, f.instructor.GetEarnings().GrossUgx)
}

func TestPurchaseHistoryIsPagedNewestFirst(t *testing.T) {
	f := newCheckoutFixture(t)
	older := f.StartPurchase(f.buyer, f.course.ID, failingPayer)
	f.DeliverCallbacks()
	newer := f.BuyCourse(f.buyer, f.course.ID)

	first := apitest.Decode[contract.PurchasePage](f.buyer.Get("/purchases?limit=1"), http.StatusOK)
	second := apitest.Decode[contract.PurchasePage](f.buyer.Get("/purchases?limit=1&cursor="+*first.NextCursor), http.StatusOK)

	require.Equal(t, []contract.Purchase{newer}, first.Items)
	require.Equal(t, older.ID, second.Items[0].ID)
	require.Nil(t, second.NextCursor)
}

func TestPurchaseOfAnotherUserIsNotFound(t *testing.T) {
	f := newCheckoutFixture(t)

	f.instructor.Get("/purchases/"+f.sendCheckout().ID.String()).RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}
