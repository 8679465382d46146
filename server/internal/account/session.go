// Sessions. A token is a JWT that names a row of sessions, so deleting the row revokes it.

package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/phone"
)

const sessionLifetime = 90 * 24 * time.Hour

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	PushToken *string
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SignIn is the result of a correct sign-in code.
type SignIn struct {
	Token   string
	Profile Profile
}

// CreateSession exchanges a sign-in code for a token, and creates the user on a first sign-in.
// A non-empty language becomes the user's language.
func (s *Service) CreateSession(ctx context.Context, phoneInput, codeInput, language string) (SignIn, error) {
	phoneNumber, err := phone.Parse("phone", phoneInput)
	if err != nil {
		return SignIn{}, err
	}
	var signIn SignIn
	err = s.redeemCode(ctx, phoneNumber, notification.PurposeSignIn, codeInput, func(tx *gorm.DB) error {
		user, err := upsertUser(tx, phoneNumber, language)
		if err != nil {
			return err
		}
		row := session{ID: uuid.New(), UserID: user.ID, ExpiresAt: tx.NowFunc().Add(sessionLifetime)}
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("create session: %w", err)
		}
		claims := jwt.RegisteredClaims{ID: row.ID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
		if signIn.Token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret); err != nil {
			return fmt.Errorf("sign session token: %w", err)
		}
		signIn.Profile, err = findProfile(tx, user.ID)
		return err
	})
	return signIn, err
}

// Authenticate returns the owner of token with their current role, or apperror.ErrUnauthenticated.
func (s *Service) Authenticate(ctx context.Context, token string) (Actor, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Actor{}, apperror.ErrUnauthenticated
	}

	var actor Actor
	err = s.DB.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, sessions.user_id, users.role
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND sessions.expires_at > ?`, claims.ID, s.Clock.Now()).Scan(&actor).Error
	if err != nil {
		return Actor{}, fmt.Errorf("find session: %w", err)
	}
	if actor.IsAnonymous() {
		return Actor{}, apperror.ErrUnauthenticated
	}
	return actor, nil
}

// DeleteSession signs actor out of the current session only.
func (s *Service) DeleteSession(ctx context.Context, actor Actor) error {
	return s.DB.WithContext(ctx).Delete(&session{ID: actor.SessionID}).Error
}
