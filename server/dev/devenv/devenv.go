// Package devenv locates the PostgreSQL and Redis servers that the dev server and the tests use.
package devenv

import (
	"cmp"
	"os"
)

// The database URL names no role, so PostgreSQL takes the operating system user's name.
const (
	defaultDatabaseURL = "postgres://127.0.0.1:5432/ensigo_dev?password=ensigo&sslmode=disable"
	defaultRedisURL    = "redis://127.0.0.1:6379/0"
)

// GetDatabaseURL returns DATABASE_URL, or the URL of the local dev database.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// GetRedisURL returns REDIS_URL, or the URL of the local Redis server.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL)
}
