package notification

import (
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

var placeholderPattern = regexp.MustCompile(`\{\w+\}`)

func TestEveryTemplateIsTranslatedWithTheSamePlaceholders(t *testing.T) {
	for kind, template := range templates {
		assert.NotEmpty(t, template.luganda.title, kind)
		assert.NotEqual(t, template.english.body, template.luganda.body, kind)
		expected := placeholderPattern.FindAllString(template.english.body, -1)
		actual := placeholderPattern.FindAllString(template.luganda.body, -1)
		assert.ElementsMatch(t, expected, actual, kind)
	}
}

func TestEverySmsFitsOneSegment(t *testing.T) {
	parameters := Parameters{Title: strings.Repeat("a", 120), AmountUgx: 500_000, Reference: strings.Repeat("f", 32)}
	for kind, template := range templates {
		if template.channel == pushOnly {
			continue
		}
		for _, language := range []string{"en", "lg"} {
			actual := renderSms(Content{Kind: kind, Parameters: parameters}, language)
			assert.Regexp(t, `^[ -Za-z]{1,160}$`, actual, kind)
		}
	}
}

func TestReceiptNamesTheAmountCourseAndReference(t *testing.T) {
	actual := renderSms(NewReceipt(uuid.New(), "Layers", 20_000, "AB12"), "en")

	assert.Equal(t, `Ensigo: You paid UGX 20,000 for "Layers". It is in My Library. Ref AB12`, actual)
}

func TestPlaceholderInsideATitleStaysText(t *testing.T) {
	actual := renderPush(NewRefund(uuid.New(), "{amount}", 5000), "en")

	assert.Contains(t, actual.Body, `"{amount}"`)
}
