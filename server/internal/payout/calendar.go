// The weekly payout calendar, in Kampala time.

package payout

import "time"

const (
	batchWeekday = time.Friday
	batchHour    = 9
	week         = 7 * 24 * time.Hour
)

// Uganda has no daylight saving time, so a fixed offset needs no time zone database.
var kampala = time.FixedZone("Africa/Kampala", 3*60*60)

// GetNextBatchTime returns the first Friday 09:00 after now.
func GetNextBatchTime(now time.Time) time.Time {
	return getLatestBatchTime(now).Add(week)
}

func getLatestBatchTime(now time.Time) time.Time {
	return getLatestOccurrence(now, batchWeekday, batchHour)
}

func getWeekStart(now time.Time) time.Time {
	return getLatestOccurrence(now, time.Monday, 0)
}

// getLatestOccurrence returns the last time, at or before now, that has weekday and hour.
func getLatestOccurrence(now time.Time, weekday time.Weekday, hour int) time.Time {
	local := now.In(kampala)
	occurrence := time.Date(local.Year(), local.Month(), local.Day()+int(weekday-local.Weekday()), hour, 0, 0, 0, kampala)
	if occurrence.After(now) {
		return occurrence.Add(-week)
	}
	return occurrence
}
