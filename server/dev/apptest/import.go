package apptest

import (
	"strings"

	"github.com/stretchr/testify/require"

	"sila/server/internal/importer"
)

// ImportLines imports a CSV file that consists of lines.
func (s *Server) ImportLines(format importer.Format, lines ...string) error {
	source := strings.NewReader(strings.Join(lines, "\n"))
	_, err := importer.ImportFile(s.t.Context(), s.App.DB, format, source, importer.Options{})
	return err
}

// ImportCatalog imports a valid catalog file that consists of lines.
func (s *Server) ImportCatalog(kind string, lines ...string) {
	s.t.Helper()
	require.NoError(s.t, s.ImportLines(importer.CatalogFormats[kind], lines...))
}
