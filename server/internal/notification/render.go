// Rendering of a notification in its recipient's language.

package notification

import (
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// maxTitleLength keeps each SMS within one 160-character segment.
const maxTitleLength = 40

func renderPush(content Content, userLanguage string) Push {
	template := templates[content.Kind]
	text := template.getText(userLanguage)
	replacer := strings.NewReplacer(
		"{title}", truncateTitle(content.Parameters.Title),
		"{amount}", message.NewPrinter(language.English).Sprintf("UGX %d", content.Parameters.AmountUgx),
		"{reference}", content.Parameters.Reference,
	)
	return Push{
		Title: text.title,
		Body:  replacer.Replace(text.body),
		Data:  PushData{Target: template.target, ID: content.TargetID},
	}
}

func renderSms(content Content, userLanguage string) string {
	return "Ensigo: " + renderPush(content, userLanguage).Body
}

func truncateTitle(title string) string {
	const ellipsis = "..."
	runes := []rune(title)
	if len(runes) <= maxTitleLength {
		return title
	}
	return strings.TrimSpace(string(runes[:maxTitleLength-len(ellipsis)])) + ellipsis
}
