// Decodes uploaded images and re-encodes them as JPEG within a byte budget, without metadata.

package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	_ "image/png" // Screenshots and posters are PNG.
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Some Android galleries return WebP.
)

// Limits of an uploaded photo.
const (
	MaxPhotoBytes  = 15_000_000
	MaxPhotoPixels = 50_000_000
)

const (
	smallFileName = "small.jpg"
	largeFileName = "large.jpg"
)

// imageVariant is one stored size of an image.
type imageVariant struct {
	fileName     string
	maxDimension int
	maxBytes     int
}

var (
	// thumbnailVariants are downloaded while browsing, so even the large one has a low byte limit.
	thumbnailVariants = []imageVariant{
		{fileName: largeFileName, maxDimension: 854, maxBytes: 50_000},
		// A list row shows it at most 96 dp wide.
		{fileName: smallFileName, maxDimension: 360, maxBytes: 9_000},
	}
	// photoVariants keep enough detail to diagnose a leaf or an animal.
	photoVariants = []imageVariant{
		{fileName: largeFileName, maxDimension: 1600, maxBytes: 300_000},
		{fileName: smallFileName, maxDimension: 480, maxBytes: 15_000},
	}

	supportedImageFormats = []string{"jpeg", "png", "webp"}
	// Below the last quality, blocks are more visible than the blur of a smaller image.
	jpegQualities = []int{82, 68, 55, 42}
)

// readPixelCount validates the image's header without decoding its pixels.
func readPixelCount(data []byte) (int64, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(data))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || !slices.Contains(supportedImageFormats, format) || pixelCount == 0 {
		return 0, ErrUnreadablePhoto
	}
	if pixelCount > MaxPhotoPixels {
		return 0, ErrPhotoTooLarge.WithMessage(
			fmt.Sprintf("photo has %dx%d pixels, over the limit of %d", header.Width, header.Height, MaxPhotoPixels))
	}
	return pixelCount, nil
}

// encodedImage is the JPEG of one imageVariant.
type encodedImage struct {
	fileName string
	data     []byte
	size     image.Point
}

// encodeVariants applies the EXIF orientation and encodes each of variants, which start with the largest.
func encodeVariants(data []byte, variants []imageVariant) ([]encodedImage, error) {
	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, ErrUnreadablePhoto
	}
	source := removeTransparency(fitImage(decoded, variants[0].maxDimension))

	encodedImages := make([]encodedImage, len(variants))
	for index, variant := range variants {
		if encodedImages[index], err = encodeWithinBudget(source, variant); err != nil {
			return nil, err
		}
	}
	return encodedImages, nil
}

// encodeWithinBudget lowers the quality, then the dimensions, until the JPEG fits variant.maxBytes.
func encodeWithinBudget(source image.Image, variant imageVariant) (encodedImage, error) {
	for dimension := variant.maxDimension; ; dimension = dimension * 5 / 6 {
		resized := fitImage(source, dimension)
		for _, quality := range jpegQualities {
			var buffer bytes.Buffer
			if err := jpeg.Encode(&buffer, resized, &jpeg.Options{Quality: quality}); err != nil {
				return encodedImage{}, fmt.Errorf("encode %s: %w", variant.fileName, err)
			}
			if buffer.Len() <= variant.maxBytes {
				return encodedImage{fileName: variant.fileName, data: buffer.Bytes(), size: resized.Bounds().Size()}, nil
			}
		}
	}
}

// fitImage shrinks source until neither side exceeds maxDimension. It never enlarges.
func fitImage(source image.Image, maxDimension int) image.Image {
	size := source.Bounds().Size()
	longSide := max(size.X, size.Y)
	if longSide <= maxDimension {
		return source
	}
	scaleSide := func(side int) int { return max(1, (side*maxDimension+longSide/2)/longSide) }
	return imaging.Resize(source, scaleSide(size.X), scaleSide(size.Y), imaging.CatmullRom)
}

// removeTransparency draws source on white, since JPEG would show transparent pixels as black.
func removeTransparency(source image.Image) image.Image {
	opaque := image.NewRGBA(source.Bounds())
	draw.Draw(opaque, opaque.Bounds(), image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Bounds(), source, source.Bounds().Min, draw.Over)
	return opaque
}
