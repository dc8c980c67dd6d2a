package notification

import (
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"sync"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
	textmessage "golang.org/x/text/message"
	"golang.org/x/text/number"

	"octavo/server/api"
	"octavo/server/internal/clock"
	"octavo/server/internal/model"
)

// Each message kind has a title, and a pushBody or mailBody for each channel that it uses.
//
//go:embed locales/*.json
var localeFiles embed.FS

var loadBundle = sync.OnceValues(func() (*i18n.Bundle, error) {
	bundle := i18n.NewBundle(language.English)
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	for _, path := range paths {
		_, loadErr := bundle.LoadMessageFileFS(localeFiles, path)
		err = errors.Join(err, loadErr)
	}
	return bundle, err
})

type templateData map[string]string

// translator formats text in one locale. It collects failures in err, so that calls can be nested.
type translator struct {
	localizer *i18n.Localizer
	printer   *textmessage.Printer
	err       error
}

// renderMessage returns the title and body of message in the recipient's locale and time zone.
func renderMessage(message model.OutboxMessage, recipient recipient) (title, body string, err error) {
	bundle, err := loadBundle()
	if err != nil {
		return "", "", fmt.Errorf("load translations: %w", err)
	}
	locale := string(recipient.Locale)
	t := translator{localizer: i18n.NewLocalizer(bundle, locale), printer: textmessage.NewPrinter(language.Make(locale))}

	data := templateData{"Name": recipient.DisplayName}
	switch message.Kind {
	case string(api.EventTypeInsightsWeekly):
		data["Views"] = t.formatCount("viewCount", message.Payload.ViewCount)
		data["Taps"] = t.formatCount("tapCount", message.Payload.TapCount)
	case kindAccountDeleted:
		location, err := clock.LoadLocation(recipient.TimeZone)
		if err != nil {
			return "", "", err
		}
		data["ShortID"] = *recipient.ShortID
		data["EraseBy"] = t.formatDate(message.Payload.EraseBy.In(location))
	default:
		data["ActorName"] = *recipient.ActorName
	}
	title = t.formatText(message.Kind+".title", data, nil)
	body = t.formatText(message.Kind+"."+message.Channel+"Body", data, nil)
	return title, body, t.err
}

func (t *translator) formatText(messageID string, data templateData, pluralCount any) string {
	text, err := t.localizer.Localize(&i18n.LocalizeConfig{
		MessageID: messageID, TemplateData: data, PluralCount: pluralCount,
	})
	t.err = errors.Join(t.err, err)
	return text
}

func (t *translator) formatCount(messageID string, count int) string {
	return t.formatText(messageID, templateData{"Count": t.printer.Sprint(count)}, count)
}

func (t *translator) formatDate(date time.Time) string {
	return t.formatText("date", templateData{
		"Day":   t.printer.Sprint(date.Day()),
		"Month": t.formatText("month."+date.Month().String(), nil, nil),
		"Year":  t.printer.Sprint(number.Decimal(date.Year(), number.NoSeparator())),
	}, nil)
}
