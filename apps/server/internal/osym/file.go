package osym

import (
	"archive/zip"
	"errors"
	"fmt"
	"io"
	"os"

	excel "github.com/jloor/go-excel-reader"
)

const (
	maxFileBytes     = 32 << 20
	maxUnzippedBytes = 128 << 20
)

// truncationCheckedFile fails a read past the end of the file. The .xls reader takes io.EOF for the end of the
// sheet, and would return the first rows of an interrupted download as the whole table.
type truncationCheckedFile struct {
	*os.File
}

func (f truncationCheckedFile) ReadAt(buffer []byte, offset int64) (int, error) {
	byteCount, err := f.File.ReadAt(buffer, offset)
	if errors.Is(err, io.EOF) {
		return byteCount, errors.New("the file is truncated")
	}
	return byteCount, err
}

func checkFile(file *os.File) error {
	info, err := file.Stat()
	if err != nil {
		return err
	}
	if info.IsDir() {
		return errors.New("is a directory; pass the workbooks that it holds")
	}
	if info.Size() > maxFileBytes {
		return fmt.Errorf("the file size of %d bytes exceeds the limit of %d MiB", info.Size(), maxFileBytes>>20)
	}
	format, err := excel.Detect(file)
	switch {
	case err != nil:
		return newUnreadableError(err)
	case format == excel.FormatXLSX:
		return checkUnzippedSize(file, info.Size())
	case format == excel.FormatXLS:
		return nil
	default:
		return newUnreadableError(excel.ErrUnknownFormat)
	}
}

// checkUnzippedSize can trust the declared sizes: archive/zip fails on an entry that exceeds its own.
func checkUnzippedSize(file *os.File, fileSize int64) error {
	archive, err := zip.NewReader(file, fileSize)
	if err != nil {
		return newUnreadableError(err)
	}
	remainingBytes := uint64(maxUnzippedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return fmt.Errorf("the unzipped size exceeds the limit of %d MiB", maxUnzippedBytes>>20)
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return nil
}

func newUnreadableError(cause error) error {
	return fmt.Errorf("not a readable .xls or .xlsx workbook (%w); download it again or save it as .xlsx", cause)
}
