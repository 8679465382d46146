// Identifies the caller, as the operation's `security` in the contract requires.

package httpapi

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
)

const (
	actorKey = "actor"
	// ipv6SubscriberBits is the prefix length of the block that one subscriber controls.
	ipv6SubscriberBits = 64
)

// authenticateCaller refuses an invalid token also where a token is optional, so that the app learns
// of an expired session instead of showing a buyer the anonymous view.
func (s *Server) authenticateCaller(c *gin.Context) {
	current, header := getOperation(c), c.GetHeader("Authorization")
	if !current.acceptsToken || (header == "" && current.allowsAnonymous) {
		return
	}
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		writeError(c, apperror.ErrUnauthenticated)
		return
	}
	actor, err := s.services.Account.Authenticate(c.Request.Context(), token)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Set(actorKey, actor)
}

// getActor returns the caller of a handler, or the anonymous Actor.
func getActor(ctx context.Context) account.Actor {
	actor, _ := ctx.Value(actorKey).(account.Actor)
	return actor
}

// getClientIP returns the address by which a handler's caller is rate limited.
func getClientIP(ctx context.Context) string {
	c, _ := ctx.Value(gin.ContextKey).(*gin.Context)
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return clientIP
}
