package httpapi

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
)

// writeDocument selects the content coding and answers a conditional request.
func writeDocument(c *gin.Context, cached *cachedDocument) {
	selected, contentEncoding := cached.identity, ""
	if acceptsGzip(c.GetHeader("Accept-Encoding")) {
		selected, contentEncoding = cached.gzipped, "gzip"
	}
	c.Header("Cache-Control", cacheDocument)
	c.Header("ETag", selected.etag)
	c.Header("Vary", "Accept-Encoding")
	if matchesETag(c.GetHeader("If-None-Match"), selected.etag) {
		c.Status(http.StatusNotModified)
		return
	}
	c.Header("Content-Encoding", contentEncoding)
	// Unlike http.ServeContent, a single write needs no copy buffer for each open download.
	c.Data(http.StatusOK, "application/json; charset=utf-8", selected.body)
}

func acceptsGzip(acceptEncoding string) bool {
	acceptsWildcard := false
	for item := range strings.SplitSeq(strings.ToLower(strings.ReplaceAll(acceptEncoding, " ", "")), ",") {
		coding, weightText, _ := strings.Cut(item, ";q=")
		weight, err := strconv.ParseFloat(weightText, 64)
		isAccepted := err != nil || weight > 0 // The default weight is 1.
		switch coding {
		case "gzip":
			return isAccepted
		case "*":
			acceptsWildcard = isAccepted
		}
	}
	return acceptsWildcard
}

// matchesETag is a weak comparison. etag includes its quotes, so it cannot match a part of another tag.
func matchesETag(ifNoneMatch, etag string) bool {
	return ifNoneMatch == "*" || strings.Contains(ifNoneMatch, etag)
}
