// Draws wrapped text. ffmpeg's drawtext filter is not used because many builds lack it.

package artwork

import (
	"image"
	"image/color"
	"strings"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

var textColor = color.RGBA{R: 0x1c, G: 0x1c, B: 0x1a, A: 0xff}

// drawText writes text from the top left corner of area, wrapped to its width, and returns the y
// coordinate of the last line's baseline.
func drawText(canvas *image.RGBA, area image.Rectangle, text string, fontSize int) (int, error) {
	typeface, err := opentype.Parse(gobold.TTF)
	if err != nil {
		return 0, err
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: float64(fontSize), DPI: 72})
	if err != nil {
		return 0, err
	}

	drawer := font.Drawer{Dst: canvas, Src: image.NewUniform(textColor), Face: face}
	baseline := area.Min.Y + fontSize
	drawer.Dot = fixed.P(area.Min.X, baseline)
	for word := range strings.FieldsSeq(text) {
		if (drawer.Dot.X + drawer.MeasureString(word)).Ceil() > area.Max.X {
			baseline += fontSize * 5 / 4
			drawer.Dot = fixed.P(area.Min.X, baseline)
		}
		drawer.DrawString(word + " ")
	}
	return baseline, nil
}
