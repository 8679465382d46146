// The encoding profile of the mobile rendition: H.264 at up to 480p, 30 fps and 500 kbps, with
// mono AAC at 64 kbps.

package ffmpeg

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"ensigo/server/internal/media"
)

// segmentSeconds is both the keyframe interval and the HLS segment duration.
const segmentSeconds = 4

// maxStandardDefinitionHeight is the height of PAL video.
const maxStandardDefinitionHeight = 576

func buildEncodeArguments(request media.TranscodeRequest, source videoProperties, outputPath string) []string {
	return slices.Concat(buildInputArguments(request.SourcePath), []string{
		"-map", "0:V:0", "-map", "0:a:0?",
		// Phones store GPS coordinates in the metadata.
		"-map_metadata", "-1", "-map_chapters", "-1",
		// The extra second lets the output reveal a header that understates the duration.
		"-t", strconv.Itoa(int(request.MaxDuration.Seconds()) + 1),
		"-vf", buildVideoFilters(source),
		"-c:v", "libx264", "-profile:v", "high", "-level:v", "3.1", "-preset", "medium",
		"-crf", "28", "-maxrate", "500k", "-bufsize", "500k",
		"-x264-params", "keyint=infinite:scenecut=0",
		"-force_key_frames", fmt.Sprintf("expr:gte(t,n_forced*%d)", segmentSeconds),
		"-af", buildAudioFilters(), "-c:a", "aac", "-b:a", "64k",
		"-movflags", "+faststart", "-f", "mp4", "file:" + outputPath,
	})
}

func buildVideoFilters(source videoProperties) string {
	// The frame fits in 854x480 or 480x854, has even dimensions and is never enlarged.
	const factor = "min(1,min(480/min(iw*sar,ih),854/max(iw*sar,ih)))"
	const scale = "scale=w='2*trunc(min(iw*sar,iw*sar*" + factor + "+1)/2)':h='2*trunc(min(ih,ih*" + factor + "+1)/2)'"

	return strings.Join([]string{
		"bwdif=mode=send_frame:deint=interlaced",
		"fps='if(eq(round(source_fps),50),25,min(source_fps,30))':start_time=0",
		scale + buildColorConversion(source),
		"format=yuv420p", "setsar=1", "sidedata=delete",
		"setparams=field_mode=prog:range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709",
	}, ",")
}

// buildColorConversion returns the text that follows the scale filter's size, and that converts
// the source to limited-range BT.709.
func buildColorConversion(source videoProperties) string {
	const outputOptions = ":out_color_matrix=bt709:out_range=tv"
	switch {
	case source.ColorTransfer == "arib-std-b67" || source.ColorTransfer == "smpte2084":
		// HDR reference white is 203 cd/m2, and the peak of 1000 cd/m2 is 4.93 times that.
		return ",zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709" +
			",tonemap=mobius:param=0.5:desat=0:peak=4.93,zscale=t=bt709:m=bt709:r=tv"
	case source.ColorSpace == "" && source.Height > maxStandardDefinitionHeight:
		// swscale assumes BT.601 for untagged input, but untagged HD is conventionally BT.709.
		return ":in_color_matrix=bt709" + outputOptions
	default:
		return outputOptions
	}
}

func buildAudioFilters() string {
	return strings.Join([]string{
		"aresample=async=1:first_pts=0",
		"aformat=channel_layouts=mono",
		"loudnorm=I=-16:TP=-2:LRA=11",
		// s16 removes the NaN samples that loudnorm emits for short silent input.
		"aformat=sample_fmts=s16:sample_rates=44100:channel_layouts=mono",
	}, ",")
}
