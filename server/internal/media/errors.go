// The errors that media operations report to clients.

package media

import (
	"fmt"

	"ensigo/server/internal/apperror"
)

// Errors of video uploads and playback.
var (
	ErrApplicationRequired = apperror.New(apperror.KindForbidden, "application_required",
		"only applicants and instructors may upload videos")
	ErrVideoTooLarge = apperror.New(apperror.KindTooLarge, "video_too_large",
		fmt.Sprintf("sizeBytes is over the limit of %d", MaxVideoBytes))
	ErrUploadLimitReached = apperror.New(apperror.KindConflict, "upload_limit_reached",
		fmt.Sprintf("the user already has %d unfinished uploads", MaxUnfinishedUploads))
	ErrUploadIncomplete = apperror.New(apperror.KindConflict, "upload_incomplete", "the upload lacks chunks")
	ErrUploadClosed     = apperror.New(apperror.KindConflict, "upload_closed", "the upload is complete, cancelled or expired")
	ErrChunkInvalid     = apperror.New(apperror.KindInvalid, "chunk_invalid", "the chunk has a wrong index or size")
	ErrVideoNotReady    = apperror.New(apperror.KindConflict, "video_not_ready", "the video has no rendition")
)

// Errors of photos.
var (
	ErrPhotoTooLarge = apperror.New(apperror.KindTooLarge, "photo_too_large",
		fmt.Sprintf("photo is over the limit of %d bytes", MaxPhotoBytes))
	ErrUnreadablePhoto = apperror.New(apperror.KindInvalid, "photo_unreadable", "photo is not a valid JPEG, PNG or WebP image")
)

// Errors of signed URLs.
var (
	ErrURLInvalid = apperror.New(apperror.KindForbidden, "url_invalid", "the URL's signature is missing or wrong")
	ErrURLExpired = apperror.New(apperror.KindForbidden, "url_expired", "the signed URL has expired")
)
