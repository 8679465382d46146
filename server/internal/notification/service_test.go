package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/notification"
)

func TestCodeSmsMeetsTheLimitsOfAndroidAutofill(t *testing.T) {
	for _, purpose := range []notification.CodePurpose{notification.PurposeSignIn, notification.PurposePayoutNumber} {
		for _, language := range []string{"en", "lg"} {
			sms := &fake.SmsSender{}
			service := notification.Service{Sms: sms}

			require.NoError(t, service.SendCode(t.Context(), userPhone, language, purpose, "012345"))

			actual := sms.ListMessages(userPhone)[0].Text
			assert.Regexp(t, `^012345 [ -Za-z]+$`, actual)
			assert.LessOrEqual(t, len(actual), 140)
		}
	}
}
