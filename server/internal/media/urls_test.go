package media_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func (f *fixture) signLessonURL() string {
	playback, err := f.service.SignPlayback(f.Context(), mediatest.CreateVideo(f, f.db, f.owner.UserID, media.KindLesson))
	require.NoError(f, err)
	return playback.URL
}

func TestThumbnailURLNeverExpires(t *testing.T) {
	f := newFixture(t)
	urls := f.service.BuildThumbnailURLs(mediatest.UploadPhoto(t, f.service, f.owner, media.PurposeThumbnail).ImageKey)
	f.clock.Advance(1000 * 24 * time.Hour)

	actual, err := f.getResource(urls.SmallURL)

	require.NoError(t, err)
	require.Equal(t, "public, max-age=31536000, immutable", actual.CacheControl)
}

func TestPrivatePhotoIsNotServedAsAThumbnail(t *testing.T) {
	f := newFixture(t)
	photo := mediatest.UploadPhoto(t, f.service, f.owner, media.PurposeMessage)

	_, err := f.getResource(f.service.BuildThumbnailURLs(photo.ImageKey).LargeURL)

	require.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestPrivatePhotoURLStaysIdenticalThroughTheDay(t *testing.T) {
	f := newFixture(t)
	photo := mediatest.CreatePhoto(t, f.db, f.owner.UserID, media.PurposeMessage)
	expected := f.service.BuildPhotoURLs(photo)

	f.clock.Advance(12 * time.Hour)

	require.Equal(t, expected, f.service.BuildPhotoURLs(photo))
}

func TestPrivatePhotoURLExpiresWithinTwoDays(t *testing.T) {
	f := newFixture(t)
	urls := f.service.BuildPhotoURLs(mediatest.CreatePhoto(t, f.db, f.owner.UserID, media.PurposeFarm))
	f.clock.Advance(48 * time.Hour)

	_, err := f.getResource(urls.LargeURL)

	require.ErrorIs(t, err, media.ErrURLExpired)
}

func TestPlaylistURLExpiresAfterOneHour(t *testing.T) {
	f := newFixture(t)
	playlistURL := f.signLessonURL()
	f.clock.Advance(time.Hour)

	_, err := f.getResource(playlistURL)

	require.ErrorIs(t, err, media.ErrURLExpired)
}

func TestAlteredPlaylistURLIsRefused(t *testing.T) {
	f := newFixture(t)
	path, query, _ := strings.Cut(f.signLessonURL(), "?")
	otherPath, _, _ := strings.Cut(f.signLessonURL(), "?")

	for _, alteredURL := range []string{
		path,
		otherPath + "?" + query,
		strings.Replace(path, "playlist.m3u8", "video.mp4", 1) + "?" + query,
		path + "?" + strings.Replace(query, "expires=1", "expires=2", 1),
	} {
		_, err := f.getResource(alteredURL)

		require.ErrorIs(t, err, media.ErrURLInvalid, alteredURL)
	}
}

func TestPlaylistFetchedLateDoesNotExtendAccessToTheVideo(t *testing.T) {
	f := newFixture(t)
	playback, err := f.service.SignPlayback(t.Context(), f.transcodeVideo(f.uploadVideo(media.KindLesson)))
	require.NoError(t, err)
	expected, err := f.getResource(playback.URL)
	require.NoError(t, err)
	f.clock.Advance(59 * time.Minute)

	actual, err := f.getResource(playback.URL)

	require.NoError(t, err)
	require.Equal(t, string(expected.Content), string(actual.Content))
}

func TestOnlyTheOwnerAndReviewersPlayAVideoByItsID(t *testing.T) {
	f := newFixture(t)
	video := mediatest.CreateVideo(t, f.db, f.owner.UserID, media.KindLesson)
	reviewer := account.Actor{UserID: f.createLearner().UserID, Role: account.RoleReviewer}

	for actor, expected := range map[account.Actor]error{f.owner: nil, reviewer: nil, f.createApplicant(): apperror.ErrNotFound} {
		_, actual := f.service.GetVideoPlayback(t.Context(), actor, video.ID)

		require.ErrorIs(t, actual, expected)
	}
}

func TestUnfinishedVideoHasNoPlayback(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.GetVideoPlayback(t.Context(), f.owner, f.createUpload(10))

	require.ErrorIs(t, err, media.ErrVideoNotReady)
}
