// Package migrations embeds the SQL migrations. They are forward-only: a release never drops
// financial records.
package migrations

import "embed"

// Files holds the numbered migration files.
//
//go:embed *.sql
var Files embed.FS
