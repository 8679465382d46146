//go:build integration

// HDR needs the production build of ffmpeg, with zscale, which a development machine may lack.

package ffmpeg_test

import (
	"image/color"
	"testing"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/ffmpeg"
)

func TestHDRSupportCheckAcceptsTheInstalledFFmpeg(t *testing.T) {
	require.NoError(t, ffmpeg.CheckHDRSupport(t.Context()))
}

func TestHDRWhiteIsToneMappedToSDRWhite(t *testing.T) {
	// Each value is the 10-bit luma of a white wall in that transfer function.
	for transfer, luma := range map[string]string{"arib-std-b67": "693", "smpte2084": "555"} {
		t.Run(transfer, func(t *testing.T) {
			t.Parallel()
			source := generateClip(t, "a.mov", "nullsrc=size=64x36:duration=0.2,format=yuv420p10le,geq="+luma+":512:512",
				"-vf", "setparams=range=tv:color_primaries=bt2020:colorspace=bt2020nc:color_trc="+transfer)

			poster := openPoster(t, transcodeClip(t, source))

			require.InDelta(t, 220, color.GrayModel.Convert(poster.At(32, 18)).(color.Gray).Y, 6)
		})
	}
}
