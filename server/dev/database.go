// Creates and drops the dev database.

package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"ensigo/server/dev/devenv"
	"ensigo/server/internal/config"
)

const duplicateDatabaseCode = "42P04"

func createDatabase(ctx context.Context, url string) error {
	err := runDatabaseStatement(ctx, url, "CREATE DATABASE %s")
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == duplicateDatabaseCode {
		return nil
	}
	return err
}

func deleteData(ctx context.Context, settings config.Config) error {
	return errors.Join(
		runDatabaseStatement(ctx, settings.DatabaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)"),
		devenv.DeleteQueues(ctx, settings.RedisURL, settings.RedisNamespace),
	)
}

// runDatabaseStatement fills format with the database name in url, and runs it from the maintenance database.
func runDatabaseStatement(ctx context.Context, url, format string) error {
	server, err := pgx.ParseConfig(url)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(format, pgx.Identifier{server.Database}.Sanitize())
	server.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, server)
	if refusal, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL refused the login (%s): create the role as README.md shows, or set DATABASE_URL",
			refusal.Message)
	}
	if err != nil {
		return fmt.Errorf("no PostgreSQL server answers at %s:%d: start it, or set DATABASE_URL", server.Host, server.Port)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}
