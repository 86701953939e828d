package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"siram/api"
	"siram/internal/catalogue"
)

// Cache-Control values.
const (
	cacheNever = "no-store"
	// A phone always asks again, while a shared cache absorbs the launches of results day.
	cacheVersion  = "public, max-age=0, s-maxage=30"
	cacheDocument = "public, max-age=31536000, immutable"
)

const notLoadedMessage = "no catalogue is loaded"

func init() {
	gin.SetMode(gin.ReleaseMode) // The mode is global, and the default one prints debug output.
}

type handlers struct {
	cache *documentCache
}

// newRouter has no request log, and replaces Gin's panic log, because both hold client addresses or headers.
func newRouter(cache *documentCache) *gin.Engine {
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.Use(gin.CustomRecoveryWithWriter(nil, handlePanic), allowAnyOrigin)
	router.NoRoute(func(c *gin.Context) { writeError(c, http.StatusNotFound, "path is not found") })
	router.NoMethod(func(c *gin.Context) { writeError(c, http.StatusMethodNotAllowed, "method is not GET or HEAD") })

	h := handlers{cache: cache}
	readMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(readMethods, "/catalogue/version", h.getCatalogueVersion)
	router.Match(readMethods, "/catalogue", h.getCatalogue)
	router.Match(readMethods, "/healthz", writeHealthy)
	router.Match(readMethods, "/readyz", h.getReadiness)
	return router
}

func (h handlers) getCatalogueVersion(c *gin.Context) {
	latest := h.cache.latest.Load()
	if latest == nil {
		writeError(c, http.StatusServiceUnavailable, notLoadedMessage)
		return
	}
	c.Header("Cache-Control", cacheVersion)
	c.JSON(http.StatusOK, latest.versionInfo)
}

func (h handlers) getCatalogue(c *gin.Context) {
	version := c.Query("version")
	if _, err := catalogue.ParseVersion(version); err != nil {
		writeError(c, http.StatusBadRequest, "query parameter version "+err.Error())
		return
	}
	cached := h.cache.findDocument(version)
	if cached == nil {
		writeError(c, http.StatusNotFound, fmt.Sprintf("version %s is not served", version))
		return
	}
	writeDocument(c, cached)
}

func (h handlers) getReadiness(c *gin.Context) {
	if h.cache.latest.Load() == nil {
		writeError(c, http.StatusServiceUnavailable, notLoadedMessage)
		return
	}
	writeHealthy(c)
}

func writeHealthy(c *gin.Context) {
	c.Header("Cache-Control", cacheNever)
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}

// allowAnyOrigin is safe because the data is public and requests carry no credentials.
func allowAnyOrigin(c *gin.Context) {
	c.Header("Access-Control-Allow-Origin", "*")
}

func handlePanic(c *gin.Context, recovered any) {
	slog.Error("handler panicked", "route", c.FullPath(), "panic", recovered, "stack", string(debug.Stack()))
	writeError(c, http.StatusInternalServerError, "internal server error")
}

func writeError(c *gin.Context, statusCode int, message string) {
	c.Header("Cache-Control", cacheNever)
	c.AbortWithStatusJSON(statusCode, api.Error{Error: message})
}
