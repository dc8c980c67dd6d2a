package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

func TestDeleteExpiredContactNotificationsKeepsTheLastDay(t *testing.T) {
	server := testserver.New(t)
	maya, jonas := server.CreateUser("Maya"), server.CreateUser("Jonas")
	recent := model.ContactNotification{OwnerID: maya.ID, ContactID: jonas.ID, NotifiedAt: testserver.StartTime.Add(-23 * time.Hour)}
	server.Insert(&recent, &model.ContactNotification{OwnerID: jonas.ID, ContactID: maya.ID, NotifiedAt: testserver.StartTime.Add(-25 * time.Hour)})

	require.NoError(t, server.App.Dispatcher.DeleteExpiredContactNotifications(t.Context()))

	var actual []model.ContactNotification
	require.NoError(t, server.DB.Find(&actual).Error)
	assert.Equal(t, []model.ContactNotification{recent}, actual)
}
