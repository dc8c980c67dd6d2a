package notification

import (
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"

	"octavo/server/api"
	"octavo/server/internal/model"
)

var placeholderPattern = regexp.MustCompile(`{{.*?}}`)

// readPlaceholders returns the sorted placeholders of each message in the locale's file, by ID.
func readPlaceholders(t *testing.T, locale api.Locale) map[string][]string {
	t.Helper()
	file, err := i18n.NewBundle(language.English).LoadMessageFileFS(localeFiles, "locales/"+string(locale)+".json")
	require.NoError(t, err)
	placeholders := map[string][]string{}
	for _, message := range file.Messages {
		placeholders[message.ID] = slices.Sorted(slices.Values(placeholderPattern.FindAllString(message.Other, -1)))
	}
	return placeholders
}

func renderBody(t *testing.T, locale api.Locale, message model.OutboxMessage) string {
	t.Helper()
	_, body, err := renderMessage(message, recipient{
		DisplayName: "Noor", ShortID: new("K7M2QX9D"), Locale: locale, TimeZone: "UTC", ActorName: new("<b>{{.Name}}</b> & Co"),
	})
	require.NoError(t, err)
	return body
}

func renderWeeklyPush(t *testing.T, locale api.Locale, viewCount, tapCount int) string {
	t.Helper()
	payload := model.OutboxPayload{ViewCount: viewCount, TapCount: tapCount}
	return renderBody(t, locale, model.OutboxMessage{Channel: channelPush, Kind: "insights.weekly", Payload: payload})
}

var translatedLocales = []api.Locale{"ar", "de", "es", "fr", "hi", "pt"}

func TestEveryLocaleHasTheEnglishMessagesAndPlaceholders(t *testing.T) {
	for _, locale := range translatedLocales {
		assert.Equal(t, readPlaceholders(t, api.LocaleEn), readPlaceholders(t, locale), locale)
	}
}

func TestEveryLocaleHasEachPluralForm(t *testing.T) {
	for _, locale := range translatedLocales {
		for _, count := range []int{0, 1, 2, 3, 11, 100, 1_000_000} {
			assert.NotEmpty(t, renderWeeklyPush(t, locale, count, count))
		}
	}
}

func TestCountsFollowTheLocale(t *testing.T) {
	assert.Equal(t, "Letzte Woche: 1.200 Profilaufrufe und 1 Link-Klick.", renderWeeklyPush(t, api.LocaleDe, 1200, 1))
	assert.Equal(t, "पिछले हफ़्ते: 1,20,000 प्रोफ़ाइल व्यू और 0 लिंक टैप।", renderWeeklyPush(t, api.LocaleHi, 120_000, 0))
	assert.Equal(t, "الأسبوع الماضي: مشاهدتان لملفك و٥ نقرات على روابطك.", renderWeeklyPush(t, api.LocaleAr, 2, 5))
}

func TestDatesFollowTheLocale(t *testing.T) {
	payload := model.OutboxPayload{EraseBy: time.Date(2026, time.July, 17, 12, 0, 0, 0, time.UTC)}
	message := model.OutboxMessage{Channel: channelMail, Kind: kindAccountDeleted, Payload: payload}

	for locale, expected := range map[api.Locale]string{
		"en": "July 17, 2026",
		"ar": "١٧ يوليو ٢٠٢٦",
		"de": "17. Juli 2026",
		"es": "17 de julio de 2026",
		"fr": "17 juillet 2026",
		"hi": "17 जुलाई 2026",
		"pt": "17 de julho de 2026",
	} {
		assert.Contains(t, renderBody(t, locale, message), expected)
	}
}

func TestNameIsNeitherEscapedNorEvaluated(t *testing.T) {
	actual := renderBody(t, api.LocaleEn, model.OutboxMessage{Channel: channelPush, Kind: "contact.added"})

	assert.Equal(t, "<b>{{.Name}}</b> & Co added you as a contact.", actual)
}
