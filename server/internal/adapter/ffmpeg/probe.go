// Reads a video's properties with ffprobe.

package ffmpeg

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"ensigo/server/internal/media"
)

// videoProperties describes the first video stream of a file.
type videoProperties struct {
	Height        int    `json:"height"`
	ColorSpace    string `json:"color_space"`
	ColorTransfer string `json:"color_transfer"`
	// Duration is the container's duration, or zero if it declares none, as a live WebM does.
	Duration time.Duration `json:"-"`
}

// buildInputArguments opens path as a plain container. Without the format whitelist, a playlist
// uploaded as a video would make ffmpeg read other files.
func buildInputArguments(path string) []string {
	return []string{
		"-protocol_whitelist", "file",
		"-format_whitelist", "mov,matroska,avi,mpegts",
		"-i", "file:" + path,
	}
}

func probeVideo(ctx context.Context, path string) (videoProperties, error) {
	output, err := runProgram(ctx, "ffprobe", append(buildInputArguments(path),
		"-select_streams", "V:0", "-of", "json",
		"-show_entries", "stream=height,color_space,color_transfer:format=duration")...)
	if err != nil {
		return videoProperties{}, convertRejection(err, media.FailureUnreadableInput)
	}

	var report struct {
		Streams []videoProperties `json:"streams"`
		Format  struct {
			DurationSeconds float64 `json:"duration,string"`
		} `json:"format"`
	}
	if err := json.Unmarshal(output, &report); err != nil {
		return videoProperties{}, fmt.Errorf("parse ffprobe output: %w", err)
	}
	if len(report.Streams) == 0 {
		return videoProperties{}, &media.SourceError{Reason: media.FailureNoVideoStream, Detail: "file has no video stream"}
	}
	properties := report.Streams[0]
	properties.Duration = time.Duration(report.Format.DurationSeconds * float64(time.Second))
	return properties, nil
}
