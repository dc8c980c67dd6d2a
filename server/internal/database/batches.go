package database

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const deleteBatchSize = 1000

// ProcessInBatches calls processBatch, which returns its row count, until that count is less than
// batchSize. Each call commits separately, so locks are short and an interrupted job keeps its progress.
func ProcessInBatches(batchSize int, processBatch func() (int64, error)) error {
	for {
		rowCount, err := processBatch()
		if err != nil || rowCount < int64(batchSize) {
			return err
		}
	}
}

// DeleteInBatches deletes the rows of table that match condition, 1,000 per statement.
func DeleteInBatches(db *gorm.DB, table, condition string, arguments ...any) error {
	err := ProcessInBatches(deleteBatchSize, func() (int64, error) {
		rowAddresses := db.Table(table).Select("ctid").Where(condition, arguments...).Limit(deleteBatchSize).
			Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"})
		result := db.Exec("DELETE FROM ? WHERE ctid = ANY(ARRAY(?))", clause.Table{Name: table}, rowAddresses)
		return result.RowsAffected, result.Error
	})
	if err != nil {
		return fmt.Errorf("delete from %s where %s: %w", table, condition, err)
	}
	return nil
}
