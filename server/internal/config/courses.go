// Settings of the catalog and its share page.

package config

// Courses holds the settings of the catalog and its share page that every entry point needs.
type Courses struct{}
