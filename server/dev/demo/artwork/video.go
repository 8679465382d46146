// Animates a scene with ffmpeg: the subject walks past a title and a line of advice.

package artwork

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/png"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"

	"github.com/disintegration/imaging"
)

// A low frame rate and a small frame keep the first start of the dev server quick.
const frameRate = 8

// Clip describes a generated video.
type Clip struct {
	Scene       Scene
	Title       string
	Advice      string
	DurationSec int
	IsPortrait  bool
}

type layout struct {
	size                     image.Point
	textArea                 image.Rectangle
	tree, subject, companion placement
}

var (
	landscapeLayout = layout{
		size:      image.Pt(640, 360),
		textArea:  image.Rect(28, 20, 500, 160),
		tree:      placement{x: 0.92, y: 0.66, size: 0.24},
		subject:   placement{x: 0.55, y: 0.95, size: 0.52},
		companion: placement{x: 0.16, y: 0.95, size: 0.3},
	}
	portraitLayout = layout{
		size:      image.Pt(360, 640),
		textArea:  image.Rect(28, 60, 270, 300),
		tree:      placement{x: 0.88, y: 0.6, size: 0.24},
		subject:   placement{x: 0.52, y: 0.78, size: 0.56},
		companion: placement{x: 0.15, y: 0.8, size: 0.22},
	}
)

// RenderVideo returns the clip as a silent MP4.
func RenderVideo(ctx context.Context, clip Clip) (video []byte, err error) {
	layout := landscapeLayout
	if clip.IsPortrait {
		layout = portraitLayout
	}
	background, err := drawBackground(clip, layout)
	if err != nil {
		return nil, err
	}
	subject, position, err := loadSprite(layout.size, clip.Scene.Subject, layout.subject)
	if err != nil {
		return nil, err
	}

	directory, err := os.MkdirTemp("", "ensigo-artwork-")
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()
	for name, layer := range map[string]image.Image{"background.png": background, "subject.png": subject} {
		path := filepath.Join(directory, name)
		if err := imaging.Save(layer, path, imaging.PNGCompressionLevel(png.NoCompression)); err != nil {
			return nil, err
		}
	}

	filters := fmt.Sprintf("[0]format=yuv420p,loop=-1:1[background];"+
		"[background][1]overlay=x='%d+W/9*cos(t/2)':y='%d-8*abs(sin(2.5*t))'", position.X, position.Y)
	command := exec.CommandContext(ctx, "ffmpeg", "-v", "error",
		"-framerate", strconv.Itoa(frameRate), "-i", "background.png", "-i", "subject.png",
		"-filter_complex", filters, "-t", strconv.Itoa(clip.DurationSec),
		"-c:v", "libx264", "-preset", "ultrafast", "-crf", "18", "-threads", "1", "clip.mp4")
	command.Dir = directory
	if output, err := command.CombinedOutput(); err != nil {
		return nil, fmt.Errorf("render clip %q: %w: %s", clip.Title, err, output)
	}
	return os.ReadFile(filepath.Join(directory, "clip.mp4"))
}

func drawBackground(clip Clip, layout layout) (image.Image, error) {
	const titleSize, adviceSize, gap = 30, 18, 14
	canvas := drawLandscape(layout.size, clip.Scene.Sky)
	titleBaseline, titleError := drawText(canvas, layout.textArea, clip.Title, titleSize)
	adviceArea := layout.textArea
	adviceArea.Min.Y = titleBaseline + gap
	_, adviceError := drawText(canvas, adviceArea, clip.Advice, adviceSize)
	return canvas, errors.Join(titleError, adviceError,
		drawSprite(canvas, "deciduous-tree", layout.tree),
		drawSprite(canvas, clip.Scene.Companion, layout.companion))
}
