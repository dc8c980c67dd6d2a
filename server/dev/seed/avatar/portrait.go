// Package avatar draws the illustrated profile photos of the sample users.
package avatar

import (
	"bytes"
	"image/color"
	"image/jpeg"
	"slices"
)

// HairStyle selects the shape of the hair.
type HairStyle int

// The hair styles.
const (
	ShortHair HairStyle = iota
	CroppedHair
	LongHair
	BobHair
	BunHair
	CurlyHair
)

// The lengths of the palettes.
const (
	BackgroundCount = len(backgrounds)
	HairColorCount  = len(hairColors)
)

var (
	backgrounds = [...]struct{ start, end, shirt uint32 }{
		{0xFBB88A, 0xE0508A, 0xFFF4E6}, {0x6FD8D0, 0x3B76F0, 0x1E2A4A}, {0xC0AEFA, 0x7357E6, 0xF7C65A},
		{0xFCD070, 0xF07C3A, 0x23566B}, {0x86E0AC, 0x1E9C86, 0xFDF6EC}, {0xA5D4FC, 0x6C8CF5, 0xC2415D},
		{0xFBC4D8, 0xB776E0, 0x35306B}, {0xE4EAF2, 0x9FB0C8, 0xD9603B},
	}
	skinTones  = [...]uint32{0xFAD9C1, 0xF1C5A0, 0xDFA97E, 0xC4885A, 0x9A6240, 0x7A4A30}
	hairColors = [...]uint32{0x1F1A24, 0x3D2A22, 0x6B4429, 0xC29348, 0xA8482A}
	inkColor   = newColor(0x241C26)
)

// Portrait describes a face. Background, SkinTone (0 to 5, light to dark) and HairColor are palette indexes.
type Portrait struct {
	Background, SkinTone, HairColor int
	HairStyle                       HairStyle
	HasBeard, HasGlasses            bool
}

// EncodeJPEG draws the portrait.
func (p Portrait) EncodeJPEG() ([]byte, error) {
	background := backgrounds[p.Background]
	skin, hair := newColor(skinTones[p.SkinTone]), newColor(hairColors[p.HairColor])

	c := newCanvas(newColor(background.start), newColor(background.end))
	p.drawBackHair(c, hair)
	drawBody(c, skin, newColor(background.shirt))
	if p.HasBeard {
		c.fillPolygon(hair, slices.Concat(buildArc(50, 43.5, 17.6, 25.5, 0, 180), buildArc(50, 43.5, 15.8, 11, 180, 0)))
	}
	drawFace(c, skin, hair)
	p.drawFrontHair(c, hair)
	if p.HasGlasses {
		drawGlasses(c)
	}

	var content bytes.Buffer
	err := jpeg.Encode(&content, c.image, &jpeg.Options{Quality: 90})
	return content.Bytes(), err
}

func (p Portrait) drawBackHair(c *canvas, hair color.RGBA) {
	switch p.HairStyle {
	case LongHair:
		c.fillPolygon(hair, slices.Concat(buildArc(50, 44, 22, 25, 180, 360), buildArc(50, 78, 25, 10, 0, 180)))
	case BobHair:
		c.fillPolygon(hair, slices.Concat(buildArc(50, 44, 22, 25, 180, 360), buildArc(50, 62, 23, 7, 0, 180)))
	case BunHair:
		c.fillEllipse(hair, 50, 18, 9.5, 8.5)
	case CurlyHair:
		c.fillEllipse(hair, 50, 40, 23, 23)
		for index, center := range buildArc(50, 40, 21, 20, 0, 360) {
			if index%4 == 0 {
				c.fillEllipse(hair, center.x, center.y, 8.5, 8.5)
			}
		}
	}
}

func (p Portrait) drawFrontHair(c *canvas, hair color.RGBA) {
	c.fillPolygon(hair, slices.Concat(buildArc(50, 44, 18.5, 22.5, 180, 360), buildArc(50, 44, 16, 13.5, 360, 180)))
	switch p.HairStyle {
	case ShortHair:
		c.fillEllipse(hair, 47, 27, 15, 8)
	case LongHair, BobHair:
		c.fillPolygon(hair, append(buildArc(32, 25, 23, 17, 0, 90), point{35, 28}))
		c.fillPolygon(hair, append(buildArc(68, 25, 15, 17, 180, 90), point{65, 28}))
	}
}

func drawBody(c *canvas, skin, shirt color.RGBA) {
	shadow := mixColors(skin, inkColor, 0.12)
	c.fillEllipse(shirt, 50, 102, 35, 28)
	c.fillPolygon(shadow, append(buildArc(50, 75, 8, 7, 0, 180), point{43, 58}, point{57, 58}))
	c.fillEllipse(shadow, 32.8, 48, 3, 4.2)
	c.fillEllipse(shadow, 67.2, 48, 3, 4.2)
	c.fillEllipse(skin, 50, 46, 17, 21)
}

func drawFace(c *canvas, skin, hair color.RGBA) {
	for _, eyeX := range []float64{43, 57} {
		c.fillEllipse(inkColor, eyeX, 46.5, 1.6, 2)
		c.fillPolygon(hair, slices.Concat(buildArc(eyeX, 42.5, 3.6, 2.4, 200, 340), buildArc(eyeX, 43.3, 3.6, 2, 330, 210)))
	}
	c.fillPolygon(mixColors(skin, inkColor, 0.2), buildArc(50, 51.5, 2.4, 1.8, 0, 180))
	c.fillPolygon(newColor(0xFFFFFF), buildArc(50, 56.5, 5.2, 3.8, 0, 180))
}

func drawGlasses(c *canvas) {
	for _, eyeX := range []float64{42.6, 57.4} {
		c.fillPolygon(inkColor, slices.Concat(buildArc(eyeX, 46.8, 6, 5.6, 0, 360), buildArc(eyeX, 46.8, 5, 4.6, 360, 0)))
	}
	c.fillEllipse(inkColor, 50, 46, 2.2, 0.6)
}
