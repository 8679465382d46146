// Builders of users, courses and sales, and readers of what the services stored.

package ledgertest

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/account"
	"ensigo/server/internal/deletion"
	"ensigo/server/internal/media"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/purchase"
	"ensigo/server/internal/task/tasktest"
)

// User is a user whose Phone is also their wallet.
type User struct {
	account.Actor
	Phone string
}

// Course is a published course without lessons.
type Course struct {
	ID       uuid.UUID
	PriceUgx int64
}

// CreateLearner inserts a user.
func (f *Fixture) CreateLearner() User {
	f.phoneCount++
	user := User{Actor: account.Actor{UserID: uuid.New()}, Phone: fmt.Sprintf("+25677%07d", f.phoneCount)}
	err := f.DB.Exec("INSERT INTO users (id, phone, created_at) VALUES (?, ?, ?)", user.UserID, user.Phone, StartTime).Error
	require.NoError(f.T, err)
	return user
}

// CreateInstructor inserts a user with an approved application.
func (f *Fixture) CreateInstructor() User {
	user := f.CreateLearner()
	require.NoError(f.T, f.DB.Exec(`
		INSERT INTO instructor_applications (
			id, user_id, submission_id, status, bio, enterprises, years_farming, district,
			momo_number, momo_network, submitted_at, updated_at
		) VALUES (gen_random_uuid(), ?, gen_random_uuid(), 'approved', 'Bio', '{dairy}', 9, 'Wakiso', ?, 'AIRTEL', ?, ?)`,
		user.UserID, user.Phone, StartTime, StartTime).Error)
	return user
}

// CreateCourse inserts a published course.
func (f *Fixture) CreateCourse(instructor User, priceUgx int64) Course {
	course := Course{ID: uuid.New(), PriceUgx: priceUgx}
	require.NoError(f.T, f.DB.Exec(`
		WITH course AS (
			INSERT INTO courses (id, instructor_id, live_revision_id, published_at, created_at)
			VALUES (@id, @instructor, @id, @time, @time)
		)
		INSERT INTO course_revisions (
			id, course_id, status, submission_id, submitted_at,
			title, category, description, price_ugx, spoken_language, thumbnail_key, updated_at
		) VALUES (@id, @id, 'approved', @id, @time, 'Dairy basics', 'dairy', '', @price, 'en', 'thumbnail', @time)`,
		map[string]any{"id": course.ID, "instructor": instructor.UserID, "price": priceUgx, "time": StartTime}).Error)
	return course
}

// NewRequest returns a valid checkout with a new idempotency key.
func NewRequest(buyer User, course Course) purchase.Request {
	return purchase.Request{
		IdempotencyKey: uuid.NewString(), CourseID: course.ID,
		Network: payment.NetworkMTN, PayerPhone: buyer.Phone, AmountUgx: course.PriceUgx,
	}
}

// StartPurchase sends buyer a prompt.
func (f *Fixture) StartPurchase(buyer User, course Course) purchase.Purchase {
	receipt, err := f.Purchase.CreatePurchase(context.Background(), buyer.Actor, NewRequest(buyer, course))
	require.NoError(f.T, err)
	return receipt.Purchase
}

// PayPurchase debits the payer, and settles the purchase by a status query.
func (f *Fixture) PayPurchase(started purchase.Purchase) {
	f.Provider.Complete(started.Reference, "")
	_, err := f.Purchase.CheckPurchase(context.Background(), started)
	require.NoError(f.T, err)
}

// SellCourse sells a new course of instructor to a new learner.
func (f *Fixture) SellCourse(instructor User, priceUgx int64) purchase.Purchase {
	started := f.StartPurchase(f.CreateLearner(), f.CreateCourse(instructor, priceUgx))
	f.PayPurchase(started)
	return started
}

// PayTwice pays an expired purchase and its retry, which queues a refund.
func (f *Fixture) PayTwice(buyer User, course Course) {
	expired := f.StartPurchase(buyer, course)
	f.Clock.Advance(purchase.ApprovalTimeout)
	f.PayPurchase(f.StartPurchase(buyer, course))
	f.PayPurchase(expired)
}

// DeleteAccount deletes user through the deletion service.
func (f *Fixture) DeleteAccount(user User) {
	service := deletion.Service{DB: f.DB, Media: media.NewService(media.Options{Enqueuer: &tasktest.Queue{}})}
	require.NoError(f.T, service.DeleteAccount(context.Background(), user.Actor))
}

// GetPurchase returns the stored row of a purchase.
func (f *Fixture) GetPurchase(id uuid.UUID) (stored purchase.Purchase) {
	require.NoError(f.T, f.DB.Take(&stored, "id = ?", id).Error)
	return stored
}

// ListTransfers returns every transfer, oldest first.
func (f *Fixture) ListTransfers() (transfers []payout.Transfer) {
	require.NoError(f.T, f.DB.Order("created_at, retry_count").Find(&transfers).Error)
	return transfers
}

// GetTotals returns what the instructor's earnings screen shows.
func (f *Fixture) GetTotals(instructor User) payout.Totals {
	summary, err := f.Payout.GetSummary(context.Background(), instructor.Actor)
	require.NoError(f.T, err)
	return summary.Totals
}

// ListAlertKinds returns the kind of every alert.
func (f *Fixture) ListAlertKinds() (kinds []payment.AlertKind) {
	require.NoError(f.T, f.DB.Model(&payment.Alert{}).Order("created_at").Pluck("kind", &kinds).Error)
	return kinds
}
