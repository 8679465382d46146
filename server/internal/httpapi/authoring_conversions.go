// Conversions of drafts and revisions, from and to the contract's types.

package httpapi

import (
	"ensigo/server/internal/contract"
	"ensigo/server/internal/course"
)

func fromCourseDraft(draft contract.CourseDraft) course.Draft {
	return course.Draft{
		BaseVersion: draft.BaseVersion,
		Details:     fromCourseDetails(draft.Details),
		Modules:     mapSlice(draft.Modules, fromModuleDraft),
	}
}

func fromModuleDraft(module contract.ModuleDraft) course.ModuleDraft {
	lessons := mapSlice(module.Lessons,
		func(lesson contract.LessonDraft) course.LessonDraft { return course.LessonDraft(lesson) })
	return course.ModuleDraft{ID: module.ID, Title: module.Title, Lessons: lessons}
}

func fromCourseDetails(details contract.CourseDetails) course.Details {
	return course.Details{
		Title:            details.Title,
		Category:         string(details.Category),
		Description:      details.Description,
		PriceUgx:         details.PriceUgx,
		SpokenLanguage:   string(details.SpokenLanguage),
		ThumbnailPhotoID: details.ThumbnailPhotoID,
	}
}

func (s *Server) convertAuthoredCourse(authored course.Authored) contract.AuthoredCourse {
	return contract.AuthoredCourse{
		ID:             authored.ID,
		Status:         contract.CourseStatus(authored.GetStatus(authored.Revision.Status)),
		RevisionStatus: convertOpenRevisionStatus(authored.Revision.Status),
		ReviewReason:   authored.GetReviewReason(),
		Version:        authored.Version,
		Revision:       s.convertRevision(authored.Revision),
		SubmitBlockers: convertStrings[contract.SubmitBlocker](authored.ListSubmitBlockers()),
	}
}

func (s *Server) convertAuthoredCourseSummary(summary course.AuthoredSummary) contract.AuthoredCourseSummary {
	return contract.AuthoredCourseSummary{
		ID:             summary.ID,
		Title:          summary.Title,
		Thumbnail:      mapOptional(summary.ThumbnailKey, s.convertThumbnail),
		Status:         contract.CourseStatus(summary.GetStatus(summary.RevisionStatus)),
		RevisionStatus: convertOpenRevisionStatus(summary.RevisionStatus),
		ReviewReason:   summary.ReviewReason,
		LearnerCount:   summary.LearnerCount,
		SubmittedAt:    summary.SubmittedAt,
		UpdatedAt:      summary.UpdatedAt,
	}
}

func convertOpenRevisionStatus(status course.RevisionStatus) *contract.RevisionStatus {
	if status == course.RevisionApproved {
		return nil
	}
	return new(contract.RevisionStatus(status))
}

func (s *Server) convertRevision(revision course.Revision) contract.Revision {
	return contract.Revision{
		Details: contract.CourseDetails{
			Title:            revision.Title,
			Category:         contract.Category(revision.Category),
			Description:      revision.Description,
			PriceUgx:         revision.PriceUgx,
			SpokenLanguage:   contract.SpokenLanguage(revision.SpokenLanguage),
			ThumbnailPhotoID: revision.ThumbnailPhotoID,
		},
		Thumbnail: mapOptional(revision.GetThumbnailKey(), s.convertThumbnail),
		Modules:   mapSlice(revision.Modules, s.convertRevisionModule),
	}
}

func (s *Server) convertRevisionModule(module course.Module) contract.RevisionModule {
	return contract.RevisionModule{ID: module.ID, Title: module.Title, Lessons: mapSlice(module.Lessons, s.convertRevisionLesson)}
}

func (s *Server) convertRevisionLesson(lesson course.Lesson) contract.RevisionLesson {
	return contract.RevisionLesson{
		ID:            lesson.ID,
		Title:         lesson.Title,
		Video:         mapOptional(lesson.Video, s.convertVideo),
		BlockedReason: lesson.BlockedReason,
	}
}
