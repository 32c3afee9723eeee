package csvtable

import "io"

// newlineReader converts CR and CRLF line endings to LF, because encoding/csv does not accept CR.
type newlineReader struct {
	source    io.Reader
	isAfterCR bool
}

func (r *newlineReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	converted := buffer[:0]
	for _, character := range buffer[:byteCount] {
		if character == '\r' {
			converted = append(converted, '\n')
		} else if character != '\n' || !r.isAfterCR {
			converted = append(converted, character)
		}
		r.isAfterCR = character == '\r'
	}
	return len(converted), err
}
