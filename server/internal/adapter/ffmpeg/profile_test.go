package ffmpeg_test

import (
	"bytes"
	"encoding/binary"
	"image/color"
	"os"
	"os/exec"
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFrameFitsIn480pWithoutEnlarging(t *testing.T) {
	for _, testCase := range []struct{ name, source, expected string }{
		{"landscape", "size=1920x1080", "854 480"},
		{"portrait", "size=1080x1920", "480 854"},
		{"wider than 16:9", "size=1600x720", "854 384"},
		{"small", "size=320x240", "320 240"},
		{"odd dimensions", "size=427x241,format=yuv444p", "426 240"},
		{"non-square pixels", "size=720x576,setsar=64/45", "854 480"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			output := transcodeClip(t, generateClip(t, "a.mp4", "testsrc=duration=0.2:"+testCase.source))

			require.Equal(t, testCase.expected, probeEntries(t, output, "v", "stream=width,height"))
		})
	}
}

func TestFrameRateIsAtMost30(t *testing.T) {
	for sourceRate, expected := range map[string]string{"15": "15/1", "50": "25/1", "120": "30/1"} {
		t.Run(sourceRate, func(t *testing.T) {
			t.Parallel()
			output := transcodeClip(t, generateClip(t, "a.mp4", "testsrc=size=64x36:duration=1:rate="+sourceRate))

			require.Equal(t, expected, probeEntries(t, output, "v", "stream=r_frame_rate"))
		})
	}
}

func TestVideoBitRateOfNoiseIsCappedNear500Kbps(t *testing.T) {
	t.Parallel()
	source := generateClip(t, "a.mp4", "color=gray:size=320x180:rate=15:duration=8,noise=alls=100:allf=t", "-crf", "30")

	actual, err := strconv.Atoi(probeEntries(t, transcodeClip(t, source), "v", "stream=bit_rate"))

	require.NoError(t, err)
	require.InEpsilon(t, 500_000, actual, 0.15)
}

func TestOutputIsH264HighInLimitedRangeBT709(t *testing.T) {
	t.Parallel()
	output := transcodeClip(t, generateClip(t, "a.mp4", "testsrc=size=64x36:duration=0.2", "-pix_fmt", "yuvj444p"))

	actual := probeEntries(t, output, "v", "stream=codec_name,profile,pix_fmt,color_range,color_space")
	require.Equal(t, "h264 High yuv420p tv bt709", actual)
}

func TestRotationIsAppliedToTheFrames(t *testing.T) {
	t.Parallel()
	source := generateClip(t, "a.mp4", "color=blue:size=128x72:duration=0.2,drawbox=w=64:h=36:color=red:t=fill")
	rotateTrackClockwise(t, source)

	poster := openPoster(t, transcodeClip(t, source))

	require.Equal(t, "(72,128)", poster.Bounds().Size().String())
	topRight := color.RGBAModel.Convert(poster.At(60, 20)).(color.RGBA)
	require.Greater(t, topRight.R, topRight.B)
}

// rotateTrackClockwise edits the track header's matrix, since ffmpeg versions have no common option for it.
func rotateTrackClockwise(t *testing.T, path string) {
	const matrixOffset, fixedPointOne = 44, 1 << 16
	data, err := os.ReadFile(path)
	require.NoError(t, err)
	matrix := data[bytes.LastIndex(data, []byte("tkhd"))+matrixOffset:]
	_, err = binary.Encode(matrix, binary.BigEndian, []int32{0, fixedPointOne, 0, -fixedPointOne, 0})
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, data, 0o600))
}

func TestLocationMetadataIsRemoved(t *testing.T) {
	t.Parallel()
	source := generateClip(t, "a.mp4", "testsrc=size=64x36:duration=0.2", "-metadata", "location=+01.0821+034.1750/")
	require.Contains(t, probeEntries(t, source, "v", "format_tags"), "034.175")

	output := transcodeClip(t, source)

	require.NotContains(t, probeEntries(t, output, "v", "format_tags"), "034.175")
}

func TestQuietSurroundAudioBecomesMonoAtTheLoudnessTarget(t *testing.T) {
	t.Parallel()
	source := generateClip(t, "a.mp4", "color=size=64x36:duration=4[out0];sine=duration=4,volume=-20dB,pan=5.1|FC=c0[out1]")

	output := transcodeClip(t, source)

	require.Equal(t, "aac 44100 1", probeEntries(t, output, "a", "stream=codec_name,sample_rate,channels"))
	require.InDelta(t, -16, measureLoudness(t, output), 1)
}

func measureLoudness(t *testing.T, path string) float64 {
	log, err := exec.CommandContext(t.Context(), "ffmpeg", "-i", path, "-af", "ebur128", "-f", "null", "-").CombinedOutput()
	require.NoError(t, err)
	match := regexp.MustCompile(`Integrated loudness:\s+I:\s+(\S+)`).FindSubmatch(log)
	require.NotNil(t, match)
	loudness, err := strconv.ParseFloat(string(match[1]), 64)
	require.NoError(t, err)
	return loudness
}

func TestSilentAudioIsKept(t *testing.T) {
	t.Parallel()
	output := transcodeClip(t, generateClip(t, "a.mp4", "color=size=64x36:duration=1[out0];sine=duration=1,volume=0[out1]"))

	require.Equal(t, "aac", probeEntries(t, output, "a", "stream=codec_name"))
}
