package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"io"
	"sync"

	"github.com/disintegration/imaging"

	"octavo/server/api"
	"octavo/server/internal/apperror"
)

const (
	// MaxUploadBytes is the size limit of an uploaded file.
	MaxUploadBytes = 8 << 20

	maxUploadSidePixels = 2048
	maxStoredSidePixels = 512
	jpegQuality         = 85
)

var (
	// ErrTooLarge reports a file past the size or dimension limit.
	ErrTooLarge = apperror.New(api.ErrorCodePhotoTooLarge, "photo must have at most %d bytes and %d pixels a side",
		MaxUploadBytes, maxUploadSidePixels)
	// ErrInvalid reports a file that cannot be decoded.
	ErrInvalid = apperror.New(api.ErrorCodePhotoInvalid, "photo must be a complete JPEG or PNG file")
)

// decodeMutex bounds memory: decoding and rotating one photo allocates about 50 MB.
var decodeMutex sync.Mutex

// Convert returns upload as an upright, square, opaque JPEG. Re-encoding drops all metadata.
func Convert(upload io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(upload, MaxUploadBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read upload: %w", err)
	}
	if len(content) > MaxUploadBytes {
		return nil, ErrTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "jpeg" && format != "png") || min(header.Width, header.Height) == 0 {
		return nil, ErrInvalid
	}
	if max(header.Width, header.Height) > maxUploadSidePixels {
		return nil, ErrTooLarge
	}

	decodeMutex.Lock()
	defer decodeMutex.Unlock()
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, ErrInvalid
	}
	// imaging.Fill would enlarge a narrow image before cropping it, which can allocate 1 GB.
	cropSide := min(header.Width, header.Height)
	side := min(cropSide, maxStoredSidePixels)
	square := imaging.Resize(imaging.CropCenter(decoded, cropSide, cropSide), side, side, imaging.Lanczos)
	opaque := imaging.Overlay(imaging.New(side, side, color.White), square, image.Point{}, 1)

	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, opaque, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return encoded.Bytes(), nil
}
