package photo_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/photo"
)

// rotateClockwiseExif is an APP1 segment whose only tag is Orientation = 6.
const rotateClockwiseExif = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, source, format))
	return content.Bytes()
}

func createPNG(t *testing.T, width, height int) []byte {
	return encodeImage(t, imaging.New(width, height, color.Transparent), imaging.PNG)
}

// createJPEGWithExif returns an image whose stored pixels are black on the left and white on the right.
func createJPEGWithExif(t *testing.T) []byte {
	source := imaging.Paste(imaging.New(32, 32, color.White), imaging.New(16, 32, color.Black), image.Point{})
	return slices.Insert(encodeImage(t, source, imaging.JPEG), 2, []byte(rotateClockwiseExif)...)
}

func convertAndDecode(t *testing.T, upload []byte) image.Image {
	content, err := photo.Convert(bytes.NewReader(upload))
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func getLuminance(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

func TestConvertCropsToSquareOfAtMost512Pixels(t *testing.T) {
	for size, expectedSide := range map[image.Point]int{{2048, 1024}: 512, {100, 300}: 100, {1, 1000}: 1} {
		actual := convertAndDecode(t, createPNG(t, size.X, size.Y))

		assert.Equal(t, image.Pt(expectedSide, expectedSide), actual.Bounds().Size())
	}
}

func TestConvertMakesTransparencyWhite(t *testing.T) {
	assert.InDelta(t, 255, getLuminance(convertAndDecode(t, createPNG(t, 16, 16)), 8, 8), 2)
}

func TestConvertAppliesExifOrientation(t *testing.T) {
	actual := convertAndDecode(t, createJPEGWithExif(t))

	assert.InDelta(t, 0, getLuminance(actual, 28, 4), 8, "top right")
	assert.InDelta(t, 255, getLuminance(actual, 4, 28), 8, "bottom left")
}

func TestConvertRemovesMetadata(t *testing.T) {
	content, err := photo.Convert(bytes.NewReader(createJPEGWithExif(t)))

	require.NoError(t, err)
	assert.NotContains(t, string(content), "Exif")
}

func TestConvertRejectsMoreThan2048PixelsASide(t *testing.T) {
	_, err := photo.Convert(bytes.NewReader(createPNG(t, 2049, 1)))

	assert.ErrorIs(t, err, photo.ErrTooLarge)
}

func TestConvertRejectsInvalidFile(t *testing.T) {
	for name, upload := range map[string][]byte{
		"empty":     nil,
		"truncated": createPNG(t, 64, 64)[:60],
		"GIF":       encodeImage(t, imaging.New(8, 8, color.White), imaging.GIF),
	} {
		_, err := photo.Convert(bytes.NewReader(upload))

		assert.ErrorIs(t, err, photo.ErrInvalid, name)
	}
}
