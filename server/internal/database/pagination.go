package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"reflect"
	"strings"

	"gorm.io/gorm"

	"octavo/server/internal/apperror"
	"octavo/server/internal/text"
)

const defaultPageSize = 20

var errInvalidCursor = apperror.NewInvalidField("cursor", "format")

// Keyset defines the order of a paginated list.
type Keyset[Row any] struct {
	// Columns are non-null SQL expressions that together are unique.
	Columns []string
	// Descending applies to every column.
	Descending bool
	// GetValues returns the value of each column in row. Values may be time.Time, uuid.UUID,
	// string, bool, or int64 for a bigint column.
	GetValues func(row Row) []any
}

// FindPage returns the rows of query that follow cursor, never as a nil slice, and the cursor of
// the next page, which is nil on the last one.
func (k Keyset[Row]) FindPage(query *gorm.DB, cursor *string, limit *int) ([]Row, *string, error) {
	query, err := k.LimitToPage(query, cursor, limit)
	if err != nil {
		return nil, nil, err
	}
	rows := []Row{}
	if err := query.Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("read page ordered by %v: %w", k.Columns, err)
	}
	pageSize := GetPageSize(limit)
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	encoded, err := json.Marshal(k.GetValues(rows[pageSize-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(encoded)), nil
}

// LimitToPage orders query and restricts it to the page after cursor, plus one row that shows
// whether another page follows.
func (k Keyset[Row]) LimitToPage(query *gorm.DB, cursor *string, limit *int) (*gorm.DB, error) {
	return k.SeekToCursor(query.Limit(GetPageSize(limit)+1), cursor)
}

// SeekToCursor orders query and restricts it to the rows after cursor.
func (k Keyset[Row]) SeekToCursor(query *gorm.DB, cursor *string) (*gorm.DB, error) {
	operator, direction := ">", " ASC"
	if k.Descending {
		operator, direction = "<", " DESC"
	}
	if cursor != nil && *cursor != "" {
		values, err := k.decodeCursor(*cursor)
		if err != nil {
			return nil, err
		}
		query = query.Where(fmt.Sprintf("(%s) %s ?", strings.Join(k.Columns, ", "), operator), values)
	}
	return query.Order(strings.Join(k.Columns, direction+", ") + direction), nil
}

// GetPageSize returns limit, or the default page size for nil.
func GetPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}

// decodeCursor parses each value into the Go type of its column, so that no cursor can make
// PostgreSQL reject the statement.
func (k Keyset[Row]) decodeCursor(cursor string) ([]any, error) {
	var zeroRow Row
	values := k.GetValues(zeroRow)

	var encodedValues []json.RawMessage
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &encodedValues) != nil || len(encodedValues) != len(values) {
		return nil, errInvalidCursor
	}
	for index, encodedValue := range encodedValues {
		target := reflect.New(reflect.TypeOf(values[index]))
		if json.Unmarshal(encodedValue, target.Interface()) != nil {
			return nil, errInvalidCursor
		}
		value := target.Elem()
		if value.Kind() == reflect.String && !text.IsStorable(value.String()) {
			return nil, errInvalidCursor
		}
		values[index] = value.Interface()
	}
	return values, nil
}
