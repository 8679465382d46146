// The text, tap target and channel of each kind of notification.
// The Luganda is model-translated. It avoids ŋ, which would halve the capacity of an SMS.

package notification

type channel int

const (
	pushOnly channel = iota
	// pushOrSms goes by SMS to a user who has no working push token.
	pushOrSms
	smsOnly
)

// text may contain the placeholders {title}, {amount} and {reference}. An SMS carries only body.
type text struct{ title, body string }

type template struct {
	target  string
	channel channel
	english text
	luganda text
}

var templates = map[Kind]template{
	KindQuestion: {"thread", pushOnly,
		text{"New question", `A learner asked about "{title}". Please answer within 48 hours.`},
		text{"Ekibuuzo ekipya", `Omuyizi abuuzizza ku "{title}". Mwanukule mu ssaawa 48.`}},
	KindFollowUp: {"thread", pushOnly,
		text{"New message", `A learner wrote again about "{title}".`},
		text{"Obubaka obupya", `Omuyizi azzeemu okuwandiika ku "{title}".`}},
	KindAnswer: {"thread", pushOrSms,
		text{"Your question is answered", `Your instructor answered your question about "{title}". Open the app to read it.`},
		text{"Ekibuuzo kyo kiddiddwamu", `Omusomesa azzeemu ekibuuzo kyo ku "{title}". Ggulawo app osome.`}},
	KindReply: {"thread", pushOnly,
		text{"New message", `Your instructor wrote again about "{title}".`},
		text{"Obubaka obupya", `Omusomesa wo azzeemu okuwandiika ku "{title}".`}},
	KindReminder: {"thread", pushOrSms,
		text{"A learner is waiting", `A question about "{title}" has waited 36 hours. Please answer it now.`},
		text{"Omuyizi akulindiridde", `Ekibuuzo ku "{title}" kimaze essaawa 36. Tukusaba okiddemu kati.`}},

	KindApplicationApproved: {"application", pushOrSms,
		text{"You can teach", "Your application to teach is approved. Open the app to start."},
		text{"Osobola okusomesa", "Okusaba kwo okusomesa kukkiriziddwa. Ggulawo app otandike."}},
	KindApplicationRejected: {"application", pushOrSms,
		text{"Application not approved", "Your application to teach was not approved. Open the app to see why and apply again."},
		text{"Okusaba tekukkiriziddwa", "Okusaba kwo okusomesa tekukkiriziddwa. Ggulawo app olabe ensonga era oddemu osabe."}},
	KindCourseApproved: {"authored_course", pushOnly,
		text{"Course approved", `The review team approved "{title}". Tap to see it.`},
		text{"Omusomo gukkiriziddwa", `Abakebera bakkirizza "{title}". Nyiga ogulabe.`}},
	KindCourseRejected: {"authored_course", pushOnly,
		text{"Course needs changes", `"{title}" was not approved. Tap to see what to change.`},
		text{"Omusomo gwetaaga enkyukakyuka", `"{title}" tegukkiriziddwa. Nyiga olabe by'olina okukyusa.`}},
	KindCourseUnlisted: {"authored_course", pushOnly,
		text{"Course taken down", `The review team took "{title}" off sale. Tap to see why.`},
		text{"Omusomo guggiddwako", `Abakebera baggye "{title}" ku katale. Nyiga olabe ensonga.`}},
	KindLessonBlocked: {"authored_course", pushOnly,
		text{"Lesson blocked", `The review team blocked the lesson "{title}". Tap to see why.`},
		text{"Essomo liziyiziddwa", `Abakebera baziyizza essomo "{title}". Nyiga olabe ensonga.`}},
	KindShortApproved: {"authored_shorts", pushOnly,
		text{"Short published", `"{title}" is approved. Everyone can watch it now.`},
		text{"Akatambi kafulumiziddwa", `"{title}" kakkiriziddwa. Buli omu kati asobola okukalaba.`}},
	KindShortRejected: {"authored_shorts", pushOnly,
		text{"Short not approved", `"{title}" was not approved. Tap to see why.`},
		text{"Akatambi tekakkiriziddwa", `"{title}" tekakkiriziddwa. Nyiga olabe ensonga.`}},
	KindShortRemoved: {"authored_shorts", pushOnly,
		text{"Short taken down", `The review team removed "{title}". Tap to see why.`},
		text{"Akatambi kaggiddwako", `Abakebera baggyeeko "{title}". Nyiga olabe ensonga.`}},

	KindReceipt: {"purchase", smsOnly,
		text{"Payment received", `You paid {amount} for "{title}". It is in My Library. Ref {reference}`},
		text{"Ssente zituuse", `Osasudde {amount} ku "{title}". Guli mu Tterekero lyo. Ref {reference}`}},
	KindLatePayment: {"course", pushOnly,
		text{"Payment received", `Your payment came through. "{title}" is now in My Library.`},
		text{"Ssente zituuse", `Ssente zo zituuse. "{title}" kati guli mu Tterekero lyo.`}},
	KindRefund: {"purchase", pushOrSms,
		text{"Refund on the way", `You paid twice for "{title}". We are sending {amount} back to the number that paid.`},
		text{"Ssente zikuddizibwa", `Wasasula emirundi ebiri ku "{title}". Tuzzaayo {amount} ku nnamba eyasasula.`}},
	KindPayoutSent: {"earnings", pushOnly,
		text{"You have been paid", "We sent {amount} to your Mobile Money."},
		text{"Osasuddwa", "Tuweerezza {amount} ku Mobile Money yo."}},
	KindPayoutFailed: {"earnings", pushOrSms,
		text{"Payout failed", "We could not send {amount}. It is back in your pending balance. Open the app to see why."},
		text{"Okusasula kugaanye", "Tetusobodde kuweereza {amount}. Zizzeeyo ku ssente zo ezirinze. Ggulawo app olabe ensonga."}},
}

// codeTemplates hold the SMS of a one-time code, in the GSM alphabet and short enough for autofill.
var codeTemplates = map[CodePurpose]template{
	PurposeSignIn: {
		english: text{body: "{code} is your Ensigo code. It lasts 10 minutes. Do not share it."},
		luganda: text{body: "{code} ye koodi yo eya Ensigo. Emala eddakiika 10. Togiwa muntu yenna."}},
	PurposePayoutNumber: {
		english: text{body: "{code} is your Ensigo code to change the number we pay you on. Do not share it."},
		luganda: text{body: "{code} ye koodi ya Ensigo ey'okukyusa ennamba kwe tukusasulira. Togiwa muntu yenna."}},
}

func (t template) getText(language string) text {
	if language == "lg" {
		return t.luganda
	}
	return t.english
}
