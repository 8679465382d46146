// The errors of the package.

package account

import "ensigo/server/internal/apperror"

// Errors of one-time codes and profiles.
var (
	ErrWrongCode         = apperror.New(apperror.KindInvalid, "wrong_code", "the code does not match")
	ErrCodeExpired       = apperror.New(apperror.KindInvalid, "code_expired", "the phone has no unused, unexpired code")
	ErrPhoneLocked       = apperror.New(apperror.KindRateLimited, "phone_locked", "the phone is locked after 5 wrong codes")
	ErrResendTooSoon     = apperror.New(apperror.KindRateLimited, "resend_too_soon", "the last code is under 60 s old")
	ErrCodeLimitReached  = apperror.New(apperror.KindRateLimited, "code_limit_reached", "an hourly limit on codes is reached")
	ErrSmsUnavailable    = apperror.New(apperror.KindUnavailable, "sms_unavailable", "the SMS gateway did not accept the code")
	ErrProfileIncomplete = apperror.New(apperror.KindConflict, "profile_incomplete", "the profile needs a name and a district")
)
