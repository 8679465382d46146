package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestMedianAnswerTimeCoversOnlyTheLatestHundredAnswers(t *testing.T) {
	f := newThreadFixture(t)
	answerQuestions := func(count int, delay time.Duration) {
		for range count {
			thread := f.askQuestion()
			f.Clock.Advance(delay)
			f.instructor.SendMessage(thread, "Yes.")
		}
	}

	answerQuestions(52, 5*time.Hour)
	answerQuestions(51, time.Hour)

	assert.Equal(t, new(60*60), getCourseDetail(f.learner.Client, f.course).Instructor.MedianAnswerSec)
}
