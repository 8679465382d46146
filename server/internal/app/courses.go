// Wires instructors, courses, playback and review.

package app

import (
	"ensigo/server/internal/course"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/playback"
	"ensigo/server/internal/review"
)

func (a *App) wireCourses() {
	a.Instructor = &instructor.Service{DB: a.DB, Clock: a.Clock, Account: a.Account}
	a.Course = &course.Service{DB: a.DB, Clock: a.Clock}
	a.Playback = &playback.Service{DB: a.DB, Clock: a.Clock, Media: a.Media}
}

func (a *App) wireReview() {
	a.Review = &review.Service{DB: a.DB, Clock: a.Clock}
}
