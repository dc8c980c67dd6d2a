package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerCodecs makes a connection scan timestamps in UTC and send UUIDs as bytes.
func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}},
		{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}},
	})
	return nil
}

// uuidCodec bypasses the driver.Valuer of uuid.UUID, through which pgx would format and parse every
// parameter again. That took 15% of the server's CPU time for a profile view.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return c
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

func (uuidCodec) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}
