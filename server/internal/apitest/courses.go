// Builders of applicants, instructors and courses. Their videos are rows without objects, and they
// leave no notification and no review decision behind.

package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/course"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/playback"
)

// The values of what the builders create, unless a test overrides them.
const (
	InstructorName = "Moses Okello"
	PayoutNumber   = "+256772000111"
	CourseTitle    = "Profitable layers"
	CoursePriceUgx = 20_000
)

// Course is a course with the draft that it was last saved from.
type Course struct {
	ID     uuid.UUID
	Author User
	// Draft has the current BaseVersion, so that a test can edit it and call SaveDraft.
	Draft contract.CourseDraft
	// Lessons lists the lessons of Draft in course order. The first is the preview.
	Lessons []contract.LessonDraft
}

// NewApplicationRequest returns a valid application without photos.
func NewApplicationRequest() contract.ApplicationRequest {
	return contract.ApplicationRequest{
		Bio: "I keep 2,000 birds.", Enterprises: []contract.Category{contract.CategoryPoultry}, YearsFarming: 9,
		District: contract.DistrictWakiso, MomoNumber: PayoutNumber, MomoNetwork: contract.NetworkMTN, PhotoIds: []uuid.UUID{},
	}
}

// NewCourseDetails returns valid details of a poultry course.
func NewCourseDetails() contract.CourseDetails {
	return contract.CourseDetails{
		Title: CourseTitle, Category: contract.CategoryPoultry, Description: "From day-old chicks to the first eggs.",
		PriceUgx: CoursePriceUgx, SpokenLanguage: contract.SpokenLanguageEn,
	}
}

// CreateApplicant returns a new user with a pending application.
func (s *Server) CreateApplicant() User {
	s.T.Helper()
	user := s.CreateLearner()
	user.Patch("/me", Object{"name": InstructorName}).RequireStatus(http.StatusOK)
	user.Put("/instructor/application", NewApplicationRequest()).RequireStatus(http.StatusOK)
	return user
}

// CreateInstructor returns a new user with an approved application.
func (s *Server) CreateInstructor() User {
	s.T.Helper()
	user := s.CreateApplicant()
	application, err := instructor.FindApplication(s.DB, user.ID)
	require.NoError(s.T, err)
	require.NoError(s.T, instructor.ApproveApplication(s.DB, application))
	return user
}

// CreateLesson returns a lesson with a new ready video of author, mediatest.VideoDurationSec long.
func (s *Server) CreateLesson(author User, title string) contract.LessonDraft {
	s.T.Helper()
	video := mediatest.CreateVideo(s.T, s.DB, author.ID, media.KindLesson)
	return contract.LessonDraft{ID: uuid.New(), Title: title, VideoID: &video.ID}
}

// CreateDraft creates a complete draft of one module with two lessons. Each override edits it first.
func (s *Server) CreateDraft(author User, overrides ...func(*contract.CourseDraft)) Course {
	s.T.Helper()
	lessons := []contract.LessonDraft{s.CreateLesson(author, "Housing"), s.CreateLesson(author, "Feeding")}
	draft := contract.CourseDraft{
		Details: NewCourseDetails(),
		Modules: []contract.ModuleDraft{{ID: uuid.New(), Title: "Getting started", Lessons: lessons}},
	}
	for _, override := range overrides {
		override(&draft)
	}
	request := contract.CourseRequest{ID: uuid.New(), Details: draft.Details}
	created := Decode[contract.AuthoredCourse](author.Post("/instructor/courses", request), http.StatusCreated)
	draft.BaseVersion = created.Version
	return s.SaveDraft(Course{ID: created.ID, Author: author, Draft: draft})
}

// SaveDraft saves edited.Draft as the open revision.
func (s *Server) SaveDraft(edited Course) Course {
	s.T.Helper()
	saved := Decode[contract.AuthoredCourse](edited.Author.Put(edited.GetAuthoringPath()+"/draft", edited.Draft), http.StatusOK)
	edited.Draft.BaseVersion = saved.Version
	edited.Lessons = nil
	for _, module := range edited.Draft.Modules {
		edited.Lessons = append(edited.Lessons, module.Lessons...)
	}
	return edited
}

// SubmitDraft submits the open revision, unless it is in review, and returns the ID of the submission.
func (s *Server) SubmitDraft(draft Course) uuid.UUID {
	s.T.Helper()
	submitted, err := s.Course.SubmitCourse(s.T.Context(), s.GetActor(draft.Author), draft.ID)
	require.NoError(s.T, err)
	return *submitted.Revision.SubmissionID
}

// PublishDraft submits the open revision and approves it.
func (s *Server) PublishDraft(draft Course) Course {
	s.T.Helper()
	submission, err := course.LockSubmission(s.DB, draft.ID, s.SubmitDraft(draft))
	require.NoError(s.T, err)
	require.NoError(s.T, course.ApproveSubmission(s.DB, submission, s.DB.NowFunc()))
	return draft
}

// PublishCourse creates and publishes a course of author, who must be an instructor.
func (s *Server) PublishCourse(author User, overrides ...func(*contract.CourseDraft)) Course {
	s.T.Helper()
	return s.PublishDraft(s.CreateDraft(author, overrides...))
}

// GrantCourse gives user a course, with a succeeded purchase but no payment, earning or receipt.
func (s *Server) GrantCourse(user User, courseID uuid.UUID) {
	s.T.Helper()
	entitlement := playback.Entitlement{UserID: user.ID, CourseID: courseID, PurchaseID: uuid.New(), GrantedAt: s.DB.NowFunc()}
	require.NoError(s.T, s.DB.Exec(`
		INSERT INTO purchases (
			id, user_id, course_id, idempotency_key, reference, amount_ugx, network, status, created_at, expires_at, settled_at
		) VALUES (
			@PurchaseID, @UserID, @CourseID, gen_random_uuid(), gen_random_uuid(), 20000, 'MTN', 'succeeded',
			@GrantedAt, @GrantedAt, @GrantedAt
		)`, entitlement).Error)
	_, err := playback.GrantEntitlement(s.DB, entitlement)
	require.NoError(s.T, err)
}

// CreateBuyer returns a new learner who owns the course.
func (s *Server) CreateBuyer(courseID uuid.UUID) User {
	s.T.Helper()
	buyer := s.CreateLearner()
	s.GrantCourse(buyer, courseID)
	return buyer
}

// GetPath returns the path of the course's public detail.
func (c Course) GetPath() string {
	return "/courses/" + c.ID.String()
}

// GetAuthoringPath returns the path at which the author reads the course.
func (c Course) GetAuthoringPath() string {
	return "/instructor" + c.GetPath()
}
