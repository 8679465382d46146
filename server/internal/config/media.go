// Settings of media storage and transcoding.

package config

// Media holds the settings of media storage and transcoding that every entry point needs.
type Media struct{}
