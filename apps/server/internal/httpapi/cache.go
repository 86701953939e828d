package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync/atomic"

	"siram/api"
	"siram/internal/catalogue"
	"siram/internal/document"
)

// loadMemoryLimitBytes is a soft limit: a load collects garbage more often instead of doubling the heap.
const loadMemoryLimitBytes = 100 << 20

// ReleaseSource is the store of published releases.
type ReleaseSource interface {
	// FindLatestVersion returns "" when nothing is published.
	FindLatestVersion(ctx context.Context) (string, error)
	LoadRelease(ctx context.Context, version string) (*catalogue.Release, error)
}

// representation is a document in one content coding.
type representation struct {
	body []byte
	etag string
}

// cachedDocument is immutable, so every download of a version shares its bytes.
type cachedDocument struct {
	versionInfo api.VersionInfo
	identity    representation
	gzipped     representation
}

// documentCache holds the served documents, so that no request reaches the database.
type documentCache struct {
	source ReleaseSource
	latest atomic.Pointer[cachedDocument]
	// previous serves the clients that read the version just before a publish.
	previous atomic.Pointer[cachedDocument]
}

// findDocument returns nil when version is not served.
func (c *documentCache) findDocument(version string) *cachedDocument {
	for _, cached := range []*cachedDocument{c.latest.Load(), c.previous.Load()} {
		if cached != nil && cached.versionInfo.CatalogueVersion == version {
			return cached
		}
	}
	return nil
}

// reload caches the source's latest version. On an error the cache is unchanged. Calls must not overlap.
func (c *documentCache) reload(ctx context.Context) error {
	version, err := c.source.FindLatestVersion(ctx)
	if err != nil {
		return err
	}
	current := c.latest.Load()
	if version == "" || (current != nil && current.versionInfo.CatalogueVersion == version) {
		return nil
	}
	loaded, err := c.loadDocument(ctx, version)
	if err != nil {
		return err
	}
	c.previous.Store(current)
	c.latest.Store(loaded)
	slog.Info("catalogue loaded", "version", version, "gzipped_bytes", len(loaded.gzipped.body))
	// Loading allocates several times the document's size, and serving allocates too little to trigger a collection.
	debug.FreeOSMemory()
	return nil
}

func (c *documentCache) loadDocument(ctx context.Context, version string) (*cachedDocument, error) {
	previousLimitBytes := debug.SetMemoryLimit(loadMemoryLimitBytes)
	defer debug.SetMemoryLimit(previousLimitBytes)
	release, err := c.source.LoadRelease(ctx, version)
	if err != nil {
		return nil, err
	}
	return newCachedDocument(release)
}

func newCachedDocument(release *catalogue.Release) (*cachedDocument, error) {
	versionInfo := api.VersionInfo{
		CatalogueVersion: release.ExamConfig.CatalogueVersion,
		DataYear:         release.ExamConfig.DataYear,
	}
	body, err := document.Encode(release)
	if err != nil {
		return nil, err
	}
	gzippedBody, err := compressBody(body)
	if err != nil {
		return nil, fmt.Errorf("compress version %s: %w", versionInfo.CatalogueVersion, err)
	}
	return &cachedDocument{versionInfo, newRepresentation(body), newRepresentation(gzippedBody)}, nil
}

func newRepresentation(body []byte) representation {
	digest := sha256.Sum256(body)
	return representation{body: body, etag: fmt.Sprintf(`"%x"`, digest[:16])}
}

func compressBody(body []byte) ([]byte, error) {
	var buffer bytes.Buffer
	writer, err := gzip.NewWriterLevel(&buffer, gzip.BestCompression)
	if err != nil {
		return nil, err
	}
	_, err = writer.Write(body)
	if err := errors.Join(err, writer.Close()); err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}
