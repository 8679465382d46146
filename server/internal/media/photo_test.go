package media_test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"image"
	"image/color"
	"image/gif"
	"image/png"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func (f *fixture) savePhoto(purpose media.PhotoPurpose, data []byte) (media.Photo, error) {
	return f.service.SavePhoto(f.Context(), f.owner, uuid.New(), purpose, bytes.NewReader(data))
}

// processPhoto saves data, and returns the stored variants.
func (f *fixture) processPhoto(purpose media.PhotoPurpose, data []byte) (small, large []byte) {
	photo, err := f.savePhoto(purpose, data)
	require.NoError(f, err)
	urls := f.service.BuildPhotoURLs(photo)
	smallResource, smallError := f.getResource(urls.SmallURL)
	largeResource, largeError := f.getResource(urls.LargeURL)
	require.NoError(f, errors.Join(smallError, largeError))
	return smallResource.Content, largeResource.Content
}

func decodeImage(t *testing.T, data []byte) image.Image {
	decoded, err := imaging.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return decoded
}

// insertEXIF adds a segment that has the orientation tag, followed by extraText.
func insertEXIF(jpegData []byte, orientation byte, extraText string) []byte {
	payload := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" + // TIFF header
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00" + string(orientation) + "\x00\x00\x00\x00\x00\x00" + extraText
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(jpegData[:2], header, []byte(payload), jpegData[2:])
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	f := newFixture(t)
	const rotateClockwise = 6

	_, large := f.processPhoto(media.PurposeFarm, insertEXIF(mediatest.GeneratePhoto(t), rotateClockwise, ""))

	require.Equal(t, image.Pt(48, 64), decodeImage(t, large).Bounds().Size())
}

func TestPhotoMetadataIsDropped(t *testing.T) {
	f := newFixture(t)

	small, large := f.processPhoto(media.PurposeFarm, insertEXIF(mediatest.GeneratePhoto(t), 1, "GPS 1.08N 34.17E"))

	require.NotContains(t, string(small)+string(large), "GPS")
}

func TestThumbnailOfPureNoiseFitsTheByteBudgets(t *testing.T) {
	f := newFixture(t)
	noise, random := image.NewGray(image.Rect(0, 0, 640, 480)), rand.New(rand.NewPCG(1, 2))
	for index := range noise.Pix {
		noise.Pix[index] = uint8(random.UintN(256))
	}

	small, large := f.processPhoto(media.PurposeThumbnail, mediatest.EncodeJPEG(t, noise))

	require.LessOrEqual(t, len(small), 9_000)
	require.LessOrEqual(t, len(large), 50_000)
}

func TestLargePhotoIsShrunkWithItsAspectRatio(t *testing.T) {
	f := newFixture(t)

	actual, err := f.savePhoto(media.PurposeMessage, mediatest.EncodeJPEG(t, imaging.New(2000, 500, color.White)))

	require.NoError(t, err)
	require.Equal(t, image.Pt(1600, 400), image.Pt(actual.Width, actual.Height))
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	f := newFixture(t)
	var source bytes.Buffer
	require.NoError(t, png.Encode(&source, image.NewNRGBA(image.Rect(0, 0, 16, 16))))

	_, large := f.processPhoto(media.PurposeMessage, source.Bytes())

	require.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decodeImage(t, large).At(8, 8)))
}

func TestPhotoOverTheByteLimitIsRefused(t *testing.T) {
	f := newFixture(t)

	_, err := f.savePhoto(media.PurposeFarm, make([]byte, media.MaxPhotoBytes+1))

	require.ErrorIs(t, err, media.ErrPhotoTooLarge)
}

func TestPhotoOverThePixelLimitIsRefusedFromItsHeader(t *testing.T) {
	f := newFixture(t)
	data := mediatest.GeneratePhoto(t)
	const startOfFrame, dimensionsOffset = "\xff\xc0", 5
	_, err := binary.Encode(
		data[bytes.Index(data, []byte(startOfFrame))+dimensionsOffset:],
		binary.BigEndian,
		[]uint16{8000, 8000},
	)
	require.NoError(t, err)

	_, err = f.savePhoto(media.PurposeFarm, data)

	require.ErrorIs(t, err, media.ErrPhotoTooLarge)
	require.ErrorContains(t, err, "8000x8000")
}

func TestUnreadablePhotoIsRefused(t *testing.T) {
	f := newFixture(t)
	photo := mediatest.GeneratePhoto(t)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, imaging.New(8, 8, color.White), nil))

	for name, data := range map[string][]byte{
		"empty": nil, "text": []byte("not a photo"), "truncated": photo[:len(photo)-20], "GIF": animation.Bytes(),
	} {
		_, err := f.savePhoto(media.PurposeFarm, data)

		require.ErrorIs(t, err, media.ErrUnreadablePhoto, name)
	}
}

func TestConcurrentRetriesStoreOnePhoto(t *testing.T) {
	f := newFixture(t)
	id, data, results := uuid.New(), mediatest.GeneratePhoto(t), make(chan error)

	for range 4 {
		go func() {
			_, err := f.service.SavePhoto(t.Context(), f.owner, id, media.PurposeMessage, bytes.NewReader(data))
			results <- err
		}()
	}

	require.NoError(t, errors.Join(<-results, <-results, <-results, <-results))
	require.ElementsMatch(t, []string{"small.jpg", "large.jpg"}, f.listFileNames(f.storeDirectory))
}

func TestAnotherUsersPhotoIDIsAConflict(t *testing.T) {
	f := newFixture(t)
	photo := mediatest.CreatePhoto(t, f.db, f.createLearner().UserID, media.PurposeMessage)

	_, err := f.service.SavePhoto(t.Context(), f.owner, photo.ID, photo.Purpose, bytes.NewReader(mediatest.GeneratePhoto(t)))

	require.ErrorIs(t, err, apperror.ErrIDConflict)
}

func TestPhotoSurvivesAConnectionLostAfterItsCommit(t *testing.T) {
	f := newFixture(t)
	id, data, connectionError := uuid.New(), mediatest.GeneratePhoto(t), errors.New("connection reset")
	failInsert := func(db *gorm.DB) { db.Error = connectionError }
	require.NoError(t, f.db.Callback().Create().After("gorm:create").Register("test:fail", failInsert))
	_, err := f.service.SavePhoto(t.Context(), f.owner, id, media.PurposeMessage, bytes.NewReader(data))
	require.ErrorIs(t, err, connectionError)

	retried, err := f.service.SavePhoto(t.Context(), f.owner, id, media.PurposeMessage, bytes.NewReader(data))
	require.NoError(t, err)

	_, err = f.getResource(f.service.BuildPhotoURLs(retried).LargeURL)
	require.NoError(t, err)
}
