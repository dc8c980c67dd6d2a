package avatar

import (
	"image"
	"image/color"
	"math"

	"golang.org/x/image/vector"
)

const (
	pixelSize = 320
	// pixelsPerUnit maps the drawing coordinates, 0 to 100, to pixels.
	pixelsPerUnit = pixelSize / 100.0
	arcStepCount  = 48
)

type point struct{ x, y float64 }

type canvas struct {
	image      *image.RGBA
	rasterizer vector.Rasterizer
}

// newCanvas returns a canvas that is filled with a diagonal gradient.
func newCanvas(start, end color.RGBA) *canvas {
	c := &canvas{image: image.NewRGBA(image.Rect(0, 0, pixelSize, pixelSize))}
	for y := range pixelSize {
		for x := range pixelSize {
			c.image.SetRGBA(x, y, mixColors(start, end, float64(x+y)/(2*pixelSize)))
		}
	}
	return c
}

// fillPolygon rasterizes only the polygon's bounding box.
func (c *canvas) fillPolygon(fill color.RGBA, points []point) {
	var bounds image.Rectangle
	for _, vertex := range points {
		x, y := int(vertex.x*pixelsPerUnit), int(vertex.y*pixelsPerUnit)
		bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
	}
	bounds = bounds.Intersect(c.image.Bounds())

	c.rasterizer.Reset(bounds.Dx(), bounds.Dy())
	addVertex := c.rasterizer.MoveTo
	for _, vertex := range points {
		addVertex(float32(vertex.x*pixelsPerUnit)-float32(bounds.Min.X), float32(vertex.y*pixelsPerUnit)-float32(bounds.Min.Y))
		addVertex = c.rasterizer.LineTo
	}
	c.rasterizer.ClosePath()
	c.rasterizer.Draw(c.image, bounds, image.NewUniform(fill), image.Point{})
}

func (c *canvas) fillEllipse(fill color.RGBA, x, y, radiusX, radiusY float64) {
	c.fillPolygon(fill, buildArc(x, y, radiusX, radiusY, 0, 360))
}

// buildArc returns points on an ellipse. 0 degrees is its right side and 90 is its bottom.
func buildArc(x, y, radiusX, radiusY, startDegrees, endDegrees float64) []point {
	points := make([]point, arcStepCount+1)
	for index := range points {
		sine, cosine := math.Sincos((startDegrees + (endDegrees-startDegrees)*float64(index)/arcStepCount) * math.Pi / 180)
		points[index] = point{x + radiusX*cosine, y + radiusY*sine}
	}
	return points
}

func mixColors(first, second color.RGBA, secondShare float64) color.RGBA {
	mixChannels := func(from, to uint8) uint8 { return uint8(float64(from) + (float64(to)-float64(from))*secondShare) }
	return color.RGBA{R: mixChannels(first.R, second.R), G: mixChannels(first.G, second.G), B: mixChannels(first.B, second.B), A: 0xFF}
}

func newColor(hex uint32) color.RGBA {
	return color.RGBA{R: uint8(hex >> 16), G: uint8(hex >> 8), B: uint8(hex), A: 0xFF}
}
