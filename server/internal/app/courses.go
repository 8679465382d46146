// Wires instructors, courses, playback and review.

package app

func (a *App) wireCourses() {}

func (a *App) wireReview() {}
