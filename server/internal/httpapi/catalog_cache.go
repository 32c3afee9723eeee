package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"sila/server/internal/catalog"
	"sila/server/internal/httpserver"
)

// catalogDocument is one catalog list, encoded once per catalog version.
type catalogDocument struct {
	version     catalog.Version
	etag        string
	body        []byte
	gzippedBody []byte
}

// catalogResponse answers a request for any catalog list with 200 or 304.
type catalogResponse struct {
	catalogDocument
	request *http.Request
}

// getCatalogResponse calls list only when the catalog has changed since the route's last request.
func getCatalogResponse[Record, Item any](ctx context.Context, h *Handlers, list func(context.Context) ([]Record, error), convert func(Record) Item) (catalogResponse, error) {
	c := ctx.Value(gin.ContextKey).(*gin.Context)
	version, err := h.Catalog.GetVersion(ctx)
	if err != nil {
		return catalogResponse{}, err
	}
	if cached, isCached := h.catalogDocuments.Load(c.FullPath()); isCached && cached.(catalogDocument).version == version {
		return catalogResponse{cached.(catalogDocument), c.Request}, nil
	}
	records, err := list(ctx)
	if err != nil {
		return catalogResponse{}, fmt.Errorf("list catalog records: %w", err)
	}
	document, err := encodeCatalogDocument(version, httpserver.MapSlice(records, convert))
	if err != nil {
		return catalogResponse{}, fmt.Errorf("encode catalog records: %w", err)
	}
	h.catalogDocuments.Store(c.FullPath(), document)
	return catalogResponse{document, c.Request}, nil
}

func encodeCatalogDocument(version catalog.Version, items any) (catalogDocument, error) {
	body, err := json.Marshal(items)
	if err != nil {
		return catalogDocument{}, err
	}
	var gzipped bytes.Buffer
	writer := gzip.NewWriter(&gzipped)
	_, err = writer.Write(body)
	if err := errors.Join(err, writer.Close()); err != nil {
		return catalogDocument{}, err
	}
	// The ETag depends only on the content, so every replica computes the same one. It is weak
	// because both encodings share it.
	hash := sha256.Sum256(body)
	return catalogDocument{version: version, etag: fmt.Sprintf(`W/"%x"`, hash[:12]), body: body, gzippedBody: gzipped.Bytes()}, nil
}

func (r catalogResponse) writeResponse(w http.ResponseWriter) error {
	body := r.body
	if strings.Contains(r.request.Header.Get("Accept-Encoding"), "gzip") {
		body = r.gzippedBody
		w.Header().Set("Content-Encoding", "gzip")
	}
	w.Header().Add("Vary", "Accept-Encoding")
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-cache")
	w.Header().Set("ETag", r.etag)
	http.ServeContent(w, r.request, "", time.Time{}, bytes.NewReader(body))
	return nil
}

func (r catalogResponse) VisitListServicesResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}

func (r catalogResponse) VisitListOffersResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}

func (r catalogResponse) VisitListFaqsResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}

func (r catalogResponse) VisitListStoresResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}

func (r catalogResponse) VisitListGiftTariffsResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}
