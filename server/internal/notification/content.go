// The constructors of every notification that a domain can schedule.

package notification

import "github.com/google/uuid"

// Kind names a notification's template. It is stored in the outbox.
type Kind string

// The kinds of notification.
const (
	KindQuestion            Kind = "question"
	KindFollowUp            Kind = "follow_up"
	KindAnswer              Kind = "answer"
	KindReply               Kind = "reply"
	KindReminder            Kind = "reminder"
	KindApplicationApproved Kind = "application_approved"
	KindApplicationRejected Kind = "application_rejected"
	KindCourseApproved      Kind = "course_approved"
	KindCourseRejected      Kind = "course_rejected"
	KindCourseUnlisted      Kind = "course_unlisted"
	KindLessonBlocked       Kind = "lesson_blocked"
	KindShortApproved       Kind = "short_approved"
	KindShortRejected       Kind = "short_rejected"
	KindShortRemoved        Kind = "short_removed"
	KindReceipt             Kind = "receipt"
	KindLatePayment         Kind = "late_payment"
	KindRefund              Kind = "refund"
	KindPayoutSent          Kind = "payout_sent"
	KindPayoutFailed        Kind = "payout_failed"
)

// Content is a notification before it is translated into its recipient's language.
type Content struct {
	Kind       Kind
	TargetID   *uuid.UUID
	Parameters Parameters `gorm:"serializer:json"`
}

// Parameters fill a template. They hold no name, phone number or message text, because
// a notification is visible on a locked screen and can outlive its author's account.
type Parameters struct {
	Title     string `json:"title,omitempty"`
	AmountUgx int64  `json:"amountUgx,omitempty"`
	Reference string `json:"reference,omitempty"`
}

// NewQuestion tells an instructor of a new thread.
func NewQuestion(threadID uuid.UUID, courseTitle string) Content {
	return Content{KindQuestion, &threadID, Parameters{Title: courseTitle}}
}

// NewFollowUp tells an instructor of a learner's later message.
func NewFollowUp(threadID uuid.UUID, courseTitle string) Content {
	return Content{KindFollowUp, &threadID, Parameters{Title: courseTitle}}
}

// NewAnswer tells a learner of the instructor's first reply.
func NewAnswer(threadID uuid.UUID, courseTitle string) Content {
	return Content{KindAnswer, &threadID, Parameters{Title: courseTitle}}
}

// NewReply tells a learner of the instructor's later message.
func NewReply(threadID uuid.UUID, courseTitle string) Content {
	return Content{KindReply, &threadID, Parameters{Title: courseTitle}}
}

// NewReminder tells an instructor that a thread has waited for 36 hours.
func NewReminder(threadID uuid.UUID, courseTitle string) Content {
	return Content{KindReminder, &threadID, Parameters{Title: courseTitle}}
}

// NewApplicationApproved tells an applicant that they may teach.
func NewApplicationApproved() Content {
	return Content{Kind: KindApplicationApproved}
}

// NewApplicationRejected tells an applicant to read the reason in the app.
func NewApplicationRejected() Content {
	return Content{Kind: KindApplicationRejected}
}

// NewCourseApproved tells an author that a revision is live. Its course may still be unlisted.
func NewCourseApproved(courseID uuid.UUID, courseTitle string) Content {
	return Content{KindCourseApproved, &courseID, Parameters{Title: courseTitle}}
}

// NewCourseRejected tells an author that a revision is rejected.
func NewCourseRejected(courseID uuid.UUID, courseTitle string) Content {
	return Content{KindCourseRejected, &courseID, Parameters{Title: courseTitle}}
}

// NewCourseUnlisted tells an author that a reviewer took a course down.
func NewCourseUnlisted(courseID uuid.UUID, courseTitle string) Content {
	return Content{KindCourseUnlisted, &courseID, Parameters{Title: courseTitle}}
}

// NewLessonBlocked tells an author that a reviewer blocked one lesson of a course.
func NewLessonBlocked(courseID uuid.UUID, lessonTitle string) Content {
	return Content{KindLessonBlocked, &courseID, Parameters{Title: lessonTitle}}
}

// NewShortApproved tells an author that a short is in the feed.
func NewShortApproved(shortTitle string) Content {
	return Content{Kind: KindShortApproved, Parameters: Parameters{Title: shortTitle}}
}

// NewShortRejected tells an author that a short is rejected.
func NewShortRejected(shortTitle string) Content {
	return Content{Kind: KindShortRejected, Parameters: Parameters{Title: shortTitle}}
}

// NewShortRemoved tells an author that a reviewer took a short down.
func NewShortRemoved(shortTitle string) Content {
	return Content{Kind: KindShortRemoved, Parameters: Parameters{Title: shortTitle}}
}

// NewReceipt is the SMS that a buyer gets for a successful purchase.
func NewReceipt(purchaseID uuid.UUID, courseTitle string, amountUgx int64, reference string) Content {
	return Content{KindReceipt, &purchaseID, Parameters{Title: courseTitle, AmountUgx: amountUgx, Reference: reference}}
}

// NewLatePayment tells a buyer that an expired purchase has succeeded after all.
func NewLatePayment(courseID uuid.UUID, courseTitle string) Content {
	return Content{KindLatePayment, &courseID, Parameters{Title: courseTitle}}
}

// NewRefund tells a buyer that a duplicate payment is being returned.
func NewRefund(purchaseID uuid.UUID, courseTitle string, amountUgx int64) Content {
	return Content{KindRefund, &purchaseID, Parameters{Title: courseTitle, AmountUgx: amountUgx}}
}

// NewPayoutSent tells an instructor that the provider confirmed a payout.
func NewPayoutSent(amountUgx int64) Content {
	return Content{Kind: KindPayoutSent, Parameters: Parameters{AmountUgx: amountUgx}}
}

// NewPayoutFailed tells an instructor that a payout returned to the pending balance.
func NewPayoutFailed(amountUgx int64) Content {
	return Content{Kind: KindPayoutFailed, Parameters: Parameters{AmountUgx: amountUgx}}
}
