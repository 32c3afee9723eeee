package main

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"path/filepath"

	"sila/server/internal/httpserver"
)

// servePreview serves an exported preview, in place of Metro, for the e2e tests.
func servePreview(ctx context.Context, directory string, port int) error {
	listener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", port))
	if err != nil {
		return err
	}
	files := http.FileServer(http.Dir(directory))
	routes := http.NewServeMux()
	routes.Handle("/_expo/", files)
	routes.Handle("/assets/", files)
	routes.Handle("/map-tiles/", files)
	routes.HandleFunc("/", func(writer http.ResponseWriter, request *http.Request) {
		http.ServeFile(writer, request, filepath.Join(directory, "index.html"))
	})
	return httpserver.Serve(ctx, listener, routes)
}
