package media_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func TestOwnVideosAreReturnedInAnyState(t *testing.T) {
	f := newFixture(t)
	readyID, uploadingID := mediatest.CreateVideo(t, f.db, f.owner.UserID, media.KindLesson).ID, f.createUpload(10)

	actual, err := media.RequireOwnVideos(f.db, "videoId", f.owner.UserID, media.KindLesson, readyID, uploadingID, readyID)

	require.NoError(t, err)
	require.Equal(t, media.StateReady, actual[readyID].State)
	require.Equal(t, media.StateUploading, actual[uploadingID].State)
}

func TestVideoOfAnotherOwnerOrKindIsAFieldError(t *testing.T) {
	f := newFixture(t)

	for name, id := range map[string]uuid.UUID{
		"other owner": mediatest.CreateVideo(t, f.db, f.createLearner().UserID, media.KindLesson).ID,
		"other kind":  mediatest.CreateVideo(t, f.db, f.owner.UserID, media.KindShort).ID,
		"unknown":     uuid.New(),
	} {
		_, err := media.RequireOwnVideos(f.db, "videoId", f.owner.UserID, media.KindLesson, id)

		require.ErrorIs(t, err, apperror.ErrValidation, name)
		require.ErrorContains(t, err, "videoId", name)
	}
}

func TestPhotoOfAnotherOwnerOrPurposeIsAFieldError(t *testing.T) {
	f := newFixture(t)

	for name, id := range map[string]uuid.UUID{
		"other owner":   mediatest.CreatePhoto(t, f.db, f.createLearner().UserID, media.PurposeThumbnail).ID,
		"other purpose": mediatest.CreatePhoto(t, f.db, f.owner.UserID, media.PurposeMessage).ID,
	} {
		_, err := media.RequireOwnPhotos(f.db, "photoId", f.owner.UserID, media.PurposeThumbnail, id)

		require.ErrorIs(t, err, apperror.ErrValidation, name)
	}
}
