// Package secret generates one-time codes, and hashes and signs values with a key.
package secret

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"math/big"
	"strings"

	"github.com/samber/lo"
)

// Key is an HMAC-SHA256 key.
type Key string

// Hash returns the keyed hash of parts joined with dots.
func (key Key) Hash(parts ...string) []byte {
	mac := hmac.New(sha256.New, []byte(key))
	mac.Write([]byte(strings.Join(parts, ".")))
	return mac.Sum(nil)
}

// Matches compares hash with the hash of parts in constant time.
func (key Key) Matches(hash []byte, parts ...string) bool {
	return hmac.Equal(hash, key.Hash(parts...))
}

// GenerateDigits returns uniformly random decimal digits.
func GenerateDigits(length int) string {
	return GenerateString("0123456789", length)
}

// GenerateString returns uniformly random characters of an ASCII alphabet.
func GenerateString(alphabet string, length int) string {
	characters := make([]byte, length)
	for index := range characters {
		alphabetIndex := lo.Must(rand.Int(rand.Reader, big.NewInt(int64(len(alphabet)))))
		characters[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(characters)
}
