// Checks the services that the dev server needs, and creates its database.

package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

func prepareServices(ctx context.Context, settings config.Config, shouldReset bool) error {
	if err := checkMediaPrerequisites(ctx); err != nil {
		return err
	}
	if err := checkRedis(ctx, settings.RedisURL); err != nil {
		return err
	}
	return createDatabase(ctx, settings.DatabaseURL, shouldReset)
}

func checkRedis(ctx context.Context, url string) error {
	client, err := app.NewRedisClient(url)
	if err != nil {
		return err
	}
	if client.Ping(ctx).Err() != nil {
		err = fmt.Errorf("no Redis server answers at %s: start it, or set REDIS_URL", client.Options().Addr)
	}
	return errors.Join(err, client.Close())
}

func createDatabase(ctx context.Context, url string, shouldReset bool) (err error) {
	server, err := pgx.ParseConfig(url)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := server.Database
	server.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, server)
	if err != nil {
		return fmt.Errorf("PostgreSQL at %s:%d does not accept the role %q: start it and create the role as README.md shows, or set DATABASE_URL",
			server.Host, server.Port, server.User)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	identifier := pgx.Identifier{name}.Sanitize()
	if shouldReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
