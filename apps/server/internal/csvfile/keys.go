package csvfile

// keyIndex holds the line on which each key of a file first appears.
type keyIndex[K comparable] map[K]int

// addUnique records key, or rejects the row's column when key is a duplicate.
func (k keyIndex[K]) addUnique(r *row, column string, key K) {
	firstLineNumber, isDuplicate := k[key]
	if !isDuplicate {
		k[key] = r.lineNumber
	} else if !r.hasError { // Invalid cells all yield the zero value, which is no real duplicate.
		r.rejectf(column, "is a duplicate of line %d", firstLineNumber)
	}
}

// addPrimaryKey records a key that other files can refer to, and returns it.
func (d *directoryReader) addPrimaryKey(r *row, column, key string) string {
	d.primaryKeys[r.fileName].addUnique(r, column, key)
	return key
}

// parseForeignKey returns the cell, which must be a primary key of target.
func (d *directoryReader) parseForeignKey(r *row, column string, target schema) string {
	key := r.getText(column)
	if _, isKnown := d.primaryKeys[target.fileName][key]; !isKnown && !d.isIncomplete[target.fileName] {
		r.rejectf(column, "is not in %s", target.fileName)
	}
	return key
}
