// Command generate builds the gazetteer's dataset from the sources listed in ../README.md.
package main

import (
	"bytes"
	"flag"
	"log"
	"os"
)

func main() {
	sourceDirectory := flag.String("source-directory", ".", "directory that holds the source files")
	outputPath := flag.String("output", "internal/gazetteer/gazetteer.gob.gz", "file to write")
	flag.Parse()

	if err := generateDataset(*sourceDirectory, *outputPath); err != nil {
		log.Fatal(err)
	}
}

func generateDataset(sourceDirectory, outputPath string) error {
	sources, err := readSources(os.DirFS(sourceDirectory))
	if err != nil {
		return err
	}
	data := buildDataset(sources)

	var output bytes.Buffer
	if err := data.Encode(&output); err != nil {
		return err
	}
	log.Printf("%d cities, %d airports, %d search keys, %d bytes",
		len(sources.cities), len(sources.airports), data.Keys.Len(), output.Len())
	return os.WriteFile(outputPath, output.Bytes(), 0o644)
}
