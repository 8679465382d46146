// What happens to a published course: sales, ratings, progress and questions.

package demo

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/account"
	"ensigo/server/internal/media"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/playback"
	"ensigo/server/internal/purchase"
	"ensigo/server/internal/question"
)

// salesPeriod is how long ago the first sale of each course was.
const salesPeriod = 30 * day

func (h *history) createActivity(ctx context.Context, source courseContent, firstBuyerIndex int) error {
	for index, stars := range source.Stars {
		h.setAge(salesPeriod - salesPeriod*time.Duration(index)/time.Duration(len(source.Stars)))
		buyer, err := h.buyCourse(ctx, h.data.getBuyer(firstBuyerIndex+index), source)
		if err != nil {
			return err
		}
		if err := h.Course.SetRating(ctx, buyer, source.getID(), stars); err != nil {
			return err
		}
	}
	if source.Learner != nil {
		if err := h.enrollLearner(ctx, source); err != nil {
			return err
		}
	}
	for index, thread := range source.Questions {
		asker := h.data.getBuyer(firstBuyerIndex + index)
		if thread.IsFromLearner {
			asker = h.data.Users["learner"]
		}
		if err := h.askQuestion(ctx, asker, source, thread); err != nil {
			return err
		}
	}
	return nil
}

// buyCourse settles the purchase by a status query, since a callback would reach the live services.
func (h *history) buyCourse(ctx context.Context, person userContent, source courseContent) (account.Actor, error) {
	buyer, err := findActor(h.DB, person)
	if err != nil {
		return buyer, err
	}
	receipt, err := h.Purchase.CreatePurchase(ctx, buyer, purchase.Request{
		IdempotencyKey: uuid.NewString(), CourseID: source.getID(),
		Network: payment.NetworkMTN, PayerPhone: person.Phone, AmountUgx: source.PriceUgx,
	})
	if err != nil {
		return buyer, err
	}
	h.clock.Advance(fake.ChargeDelay)
	_, err = h.Purchase.CheckPurchase(ctx, receipt.Purchase)
	return buyer, err
}

func (h *history) enrollLearner(ctx context.Context, source courseContent) error {
	completedCount := source.Learner.CompletedLessonCount
	h.setAge(time.Duration(2+3*completedCount) * day)
	learner, err := h.buyCourse(ctx, h.data.Users["learner"], source)
	if err != nil {
		return err
	}
	for _, lesson := range source.listLessons()[:completedCount] {
		h.clock.Advance(day)
		if err := h.Playback.SaveProgress(ctx, learner, lesson.getID(), playback.ProgressUpdate{Completed: true}); err != nil {
			return err
		}
	}
	return nil
}

func (h *history) askQuestion(ctx context.Context, person userContent, source courseContent, thread questionContent) error {
	h.setAge(time.Duration(thread.HoursAgo) * time.Hour)
	asker, err := findActor(h.DB, person)
	if err != nil {
		return err
	}
	input := question.ThreadInput{
		ID: uuid.New(), CourseID: source.getID(), Message: question.MessageInput{ID: uuid.New(), Text: thread.Text},
	}
	if thread.Photo != nil {
		photoID, err := h.savePicture(ctx, asker, media.PurposeMessage, *thread.Photo)
		if err != nil {
			return err
		}
		input.Message.PhotoID = &photoID
	}
	if _, err := h.Question.CreateThread(ctx, asker, input); err != nil || thread.Answer == "" {
		return err
	}

	h.clock.Advance(5 * time.Hour)
	author, err := findActor(h.DB, h.data.Users[source.Author])
	if err != nil {
		return err
	}
	_, err = h.Question.CreateMessage(ctx, author, input.ID, question.MessageInput{ID: uuid.New(), Text: thread.Answer})
	return err
}
