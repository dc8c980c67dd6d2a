package testserver

import (
	"fmt"
	"io/fs"
	"os"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/model"
)

// Insert stores each row, a pointer to a model or to a slice of them. A zero CreatedAt becomes the
// clock's time; an ID must be set.
func (s *Server) Insert(rows ...any) {
	s.t.Helper()
	for _, row := range rows {
		require.NoError(s.t, s.DB.Create(row).Error)
	}
}

// InsertLink stores a website link after the existing ones, ignoring the plan limit.
func (s *Server) InsertLink(owner User, isPublic bool, overrides ...func(link *model.Link)) model.Link {
	s.t.Helper()
	position := s.CountRows("links")
	link := model.Link{
		ID: uuid.New(), OwnerID: owner.ID, Platform: "website", IsPublic: isPublic, Position: position,
		URL: fmt.Sprintf("https://example.com/%d", position),
	}
	if isPublic {
		link.PublishedAt = new(s.Clock.Now())
	}
	for _, override := range overrides {
		override(&link)
	}
	s.Insert(&link)
	return link
}

// CountRows returns the row count of table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// ListPhotoFiles returns the file names in the photo directory.
func (s *Server) ListPhotoFiles() []string {
	s.t.Helper()
	fileNames, err := fs.Glob(os.DirFS(s.Config.PhotoDirectory), "*")
	require.NoError(s.t, err)
	return fileNames
}

// DumpTables returns the rows of every table in the live schema as sorted JSON, by table name.
func (s *Server) DumpTables() map[string][]string {
	s.t.Helper()
	tables, err := s.DB.Migrator().GetTables()
	require.NoError(s.t, err)
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		err := s.DB.Table(table + " AS record").Select("to_json(record)::text").Order("1").Find(&rows).Error
		require.NoError(s.t, err)
		rowsByTable[table] = rows
	}
	return rowsByTable
}

// AssertUnchanged fails the test when action changes a row or the set of photo files.
func (s *Server) AssertUnchanged(action func()) {
	s.t.Helper()
	expectedRows, expectedFiles := s.DumpTables(), s.ListPhotoFiles()
	action()
	assert.Equal(s.t, expectedRows, s.DumpTables(), "the database changed")
	assert.Equal(s.t, expectedFiles, s.ListPhotoFiles(), "the photo directory changed")
}
