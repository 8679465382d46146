package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/payout"
)

func (f checkoutFixture) runNextBatch() {
	f.Clock.Advance(f.Clock.Until(payout.GetNextBatchTime(f.Clock.Now())))
	f.RunDueTasks(payout.TaskRunBatch, payout.TaskProcessTransfer)
}

func listPayouts(user apitest.User) []contract.Payout {
	return apitest.Decode[contract.PayoutPage](user.Get("/instructor/payouts"), http.StatusOK).Items
}

func TestEarningsWithNoSaleAreZero(t *testing.T) {
	actual := newCheckoutFixture(t).instructor.GetEarnings()

	require.Zero(t, actual.GrossUgx)
	require.Len(t, actual.Weeks, 8)
}

func TestNextPayoutDateIsTheComingFriday(t *testing.T) {
	actual := newCheckoutFixture(t).instructor.GetEarnings()

	require.Equal(t, "2026-03-06", actual.NextPayoutDate.String())
}

func TestEarningsWeekStartsOnMondayInKampala(t *testing.T) {
	f := newCheckoutFixture(t)
	nextMonday := time.Date(2026, time.March, 8, 21, 0, 0, 0, time.UTC)
	f.Clock.Advance(f.Clock.Until(nextMonday.Add(-time.Minute)))
	f.BuyCourse(f.buyer, f.course.ID)
	f.Clock.Advance(time.Minute)
	f.BuyCourse(f.CreateLearner(), f.course.ID)
	f.BuyCourse(f.CreateLearner(), f.course.ID)

	actual := f.instructor.GetEarnings().Weeks

	require.Equal(t, "2026-03-09", actual[7].StartDate.String())
	require.Equal(t, []int64{0, 15_000, 30_000}, []int64{actual[5].ShareUgx, actual[6].ShareUgx, actual[7].ShareUgx})
}

func TestCourseSalesArePagedByGross(t *testing.T) {
	f := newCheckoutFixture(t)
	otherCourse := f.PublishCourse(f.instructor)
	f.BuyCourse(f.buyer, otherCourse.ID)
	f.BuyCourse(f.buyer, f.course.ID)
	f.BuyCourse(f.CreateLearner(), f.course.ID)

	first := apitest.Decode[contract.CourseSalesPage](f.instructor.Get("/instructor/sales?limit=1"), http.StatusOK)
	second := apitest.Decode[contract.CourseSalesPage](
		f.instructor.Get("/instructor/sales?cursor="+*first.NextCursor),
		http.StatusOK,
	)

	expected := contract.CourseSales{
		CourseID: f.course.ID, CourseTitle: apitest.CourseTitle, SaleCount: 2, GrossUgx: 40_000, ShareUgx: 30_000,
	}
	require.Equal(t, []contract.CourseSales{expected}, first.Items)
	require.Len(t, second.Items, 1)
	require.Equal(t, otherCourse.ID, second.Items[0].CourseID)
}

func TestSentPayoutIsListedForItsInstructorOnly(t *testing.T) {
	f := newCheckoutFixture(t)
	f.BuyCourse(f.buyer, f.course.ID)

	f.runNextBatch()

	actual := listPayouts(f.instructor)[0]
	require.Equal(t, contract.TransferStatusSent, actual.Status)
	require.Equal(t, apitest.PayoutNumber, actual.MomoNumber)
	require.NotNil(t, actual.SentAt)
	require.Empty(t, listPayouts(f.buyer))
}

func TestInstructorIsToldWhyAPayoutFailed(t *testing.T) {
	f := newCheckoutFixture(t)
	f.BuyCourse(f.buyer, f.course.ID)
	require.NoError(t, f.DB.Exec("UPDATE instructor_applications SET momo_number = ?", failingPayer).Error)

	f.runNextBatch()

	require.Equal(t, contract.PaymentFailureAccountNotFound, *listPayouts(f.instructor)[0].Failure)
	require.Equal(t, []notification.Kind{notification.KindPayoutFailed}, f.listNotificationKinds(f.instructor))
}

func TestPaymentReadsStayWithinTheStatementBudget(t *testing.T) {
	f := newCheckoutFixture(t)
	paid := f.BuyCourse(f.buyer, f.course.ID)
	f.runNextBatch()

	for path, user := range map[string]apitest.User{
		"/purchases": f.buyer, "/purchases/" + paid.ID.String(): f.buyer,
		"/instructor/earnings": f.instructor, "/instructor/sales": f.instructor, "/instructor/payouts": f.instructor,
	} {
		actual := f.CountStatements(func() { user.Get(path).RequireStatus(http.StatusOK) })
		require.LessOrEqual(t, actual, apitest.MaxReadStatementCount, path)
	}
}
