// Package config reads the server's settings from environment variables.
package config

import "github.com/caarlos0/env/v11"

// Config holds the settings that docs/deployment.md describes.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:":8080"`
}

// LoadConfig reads the process environment.
func LoadConfig() (Config, error) {
	return env.ParseAs[Config]()
}
