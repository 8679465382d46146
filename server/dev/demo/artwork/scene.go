// Package artwork draws the demo data's pictures and videos from Fluent Emoji sprites.
package artwork

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math"

	"github.com/disintegration/imaging"
	"golang.org/x/image/vector"
)

//go:embed sprites/*.png
var sprites embed.FS

var skyColors = map[string]color.RGBA{
	"peach": {R: 0xff, G: 0xe8, B: 0xc7, A: 0xff},
	"pink":  {R: 0xfd, G: 0xe0, B: 0xdd, A: 0xff},
	"blue":  {R: 0xdc, G: 0xed, B: 0xfb, A: 0xff},
	"lemon": {R: 0xfb, G: 0xf3, B: 0xc8, A: 0xff},
	"lilac": {R: 0xea, G: 0xe3, B: 0xf7, A: 0xff},
}

var (
	sunColor      = color.NRGBA{R: 0xff, G: 0xff, B: 0xff, A: 0xc0}
	farHillColor  = color.RGBA{R: 0xb8, G: 0xd9, B: 0x8a, A: 0xff}
	nearHillColor = color.RGBA{R: 0x8e, G: 0xbf, B: 0x62, A: 0xff}
)

// Scene is a farm landscape. Sky is a key of skyColors; Subject and Companion name files in sprites/.
type Scene struct {
	Sky       string
	Subject   string
	Companion string
}

// placement positions a sprite: the middle of its bottom edge as fractions of the canvas, and its
// size as a fraction of the canvas's shorter side.
type placement struct {
	x, y, size float64
}

// DrawPicture returns the scene as a 16:9 JPEG that also survives a square crop.
func DrawPicture(scene Scene) ([]byte, error) {
	canvas := drawLandscape(image.Pt(854, 480), scene.Sky)
	err := errors.Join(
		drawSprite(canvas, "deciduous-tree", placement{x: 0.11, y: 0.62, size: 0.28}),
		drawSprite(canvas, scene.Subject, placement{x: 0.48, y: 0.88, size: 0.66}),
		drawSprite(canvas, scene.Companion, placement{x: 0.86, y: 0.92, size: 0.26}),
	)
	if err != nil {
		return nil, err
	}
	var buffer bytes.Buffer
	err = jpeg.Encode(&buffer, canvas, &jpeg.Options{Quality: 95})
	return buffer.Bytes(), err
}

func drawLandscape(size image.Point, sky string) *image.RGBA {
	canvas := image.NewRGBA(image.Rectangle{Max: size})
	draw.Draw(canvas, canvas.Bounds(), image.NewUniform(skyColors[sky]), image.Point{}, draw.Src)

	width, height := float64(size.X), float64(size.Y)
	sunRadius := 0.12 * min(width, height)
	fillCurve(canvas, sunColor, func(progress float64) (x, y float64) {
		sine, cosine := math.Sincos(2 * math.Pi * progress)
		return 0.87*width + sunRadius*cosine, 0.2*height + sunRadius*sine
	})
	drawHill(canvas, farHillColor, 0.57, 3.4)
	drawHill(canvas, nearHillColor, 0.79, 2.6)
	return canvas
}

// drawHill fills the canvas below a sine wave whose mean is at level, a fraction of the height.
func drawHill(canvas *image.RGBA, fill color.Color, level, phase float64) {
	width, height := float64(canvas.Rect.Dx()), float64(canvas.Rect.Dy())
	fillCurve(canvas, fill, func(progress float64) (x, y float64) {
		x = (1.2*progress - 0.1) * width
		if progress == 0 || progress == 1 {
			return x, 2 * height
		}
		return x, level*height + 0.07*min(width, height)*math.Sin(phase+6.5*progress)
	})
}

// fillCurve fills the closed curve that getPoint traces as progress goes from 0 to 1.
func fillCurve(canvas *image.RGBA, fill color.Color, getPoint func(progress float64) (x, y float64)) {
	const segmentCount = 96
	rasterizer := vector.NewRasterizer(canvas.Rect.Dx(), canvas.Rect.Dy())
	startX, startY := getPoint(0)
	rasterizer.MoveTo(float32(startX), float32(startY))
	for index := 1; index <= segmentCount; index++ {
		x, y := getPoint(float64(index) / segmentCount)
		rasterizer.LineTo(float32(x), float32(y))
	}
	rasterizer.ClosePath()
	rasterizer.Draw(canvas, canvas.Bounds(), image.NewUniform(fill), image.Point{})
}

func drawSprite(canvas *image.RGBA, name string, at placement) error {
	sprite, position, err := loadSprite(canvas.Rect.Size(), name, at)
	if err != nil {
		return err
	}
	draw.Draw(canvas, sprite.Bounds().Add(position), sprite, image.Point{}, draw.Over)
	return nil
}

// loadSprite returns the scaled sprite and the position of its top left corner.
func loadSprite(canvasSize image.Point, name string, at placement) (image.Image, image.Point, error) {
	data, err := sprites.ReadFile("sprites/" + name + ".png")
	if err != nil {
		return nil, image.Point{}, err
	}
	sprite, err := imaging.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, image.Point{}, fmt.Errorf("decode sprite %q: %w", name, err)
	}
	size := int(at.size * float64(min(canvasSize.X, canvasSize.Y)))
	position := image.Pt(int(at.x*float64(canvasSize.X))-size/2, int(at.y*float64(canvasSize.Y))-size)
	return imaging.Resize(sprite, size, size, imaging.CatmullRom), position, nil
}
