package postgres

import (
	"database/sql"
	"database/sql/driver"

	"github.com/jackc/pgx/v5/pgtype"
)

// newNullString stores an unknown value as NULL.
func newNullString(text string) sql.NullString {
	return sql.NullString{String: text, Valid: text != ""}
}

// textArray is a text[] column. GORM would expand a plain slice into a list of parameters.
type textArray[T ~string] []T

// Value implements driver.Valuer.
func (a textArray[T]) Value() (driver.Value, error) {
	if len(a) == 0 {
		return nil, nil
	}
	literal, err := pgtype.NewMap().Encode(pgtype.TextArrayOID, pgtype.TextFormatCode, []T(a), nil)
	return string(literal), err
}

// Scan implements sql.Scanner.
func (a *textArray[T]) Scan(source any) error {
	var literal sql.Null[[]byte]
	if err := literal.Scan(source); err != nil {
		return err
	}
	return pgtype.NewMap().Scan(pgtype.TextArrayOID, pgtype.TextFormatCode, literal.V, (*[]T)(a))
}
