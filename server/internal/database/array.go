package database

import "github.com/jackc/pgx/v5/pgtype"

// NewArray wraps values as one array parameter. GORM would expand a slice into a placeholder per
// value, which makes a different prepared statement for each length.
func NewArray[Value any](values []Value) pgtype.Array[Value] {
	return pgtype.Array[Value]{
		Elements: values,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}},
		Valid:    true,
	}
}
