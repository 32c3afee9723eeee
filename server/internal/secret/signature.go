package secret

import (
	"fmt"
	"strconv"
	"time"
)

// SignatureHeader carries the signature of a webhook body.
const SignatureHeader = "Sila-Signature"

const (
	signatureFormat = "t=%d,v1=%x"
	maxSignatureAge = 5 * time.Minute
)

// SignBody returns the SignatureHeader value for body.
func (key Key) SignBody(body []byte, now time.Time) string {
	hash := key.Hash(strconv.FormatInt(now.Unix(), 10), string(body))
	return fmt.Sprintf(signatureFormat, now.Unix(), hash)
}

// VerifySignature reports whether signature covers body and is recent.
func (key Key) VerifySignature(signature string, body []byte, now time.Time) bool {
	var unixSeconds int64
	var hash []byte
	if _, err := fmt.Sscanf(signature, signatureFormat, &unixSeconds, &hash); err != nil {
		return false
	}
	isRecent := now.Sub(time.Unix(unixSeconds, 0)).Abs() <= maxSignatureAge
	return isRecent && key.Matches(hash, strconv.FormatInt(unixSeconds, 10), string(body))
}
