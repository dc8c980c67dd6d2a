package database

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
