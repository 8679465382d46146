// A service on a real database, disk store and ffmpeg, whose store and transcoder a test can make fail.

package media_test

import (
	"context"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/adapter/disk"
	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/task/tasktest"
)

type fixture struct {
	*testing.T
	db             *gorm.DB
	clock          *clockwork.FakeClock
	queue          *tasktest.Queue
	store          *faultyStore
	transcoder     *hookedTranscoder
	service        *media.Service
	storeDirectory string
	workDirectory  string
	owner          account.Actor
	userCount      int
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{T: t, queue: &tasktest.Queue{}, transcoder: &hookedTranscoder{}, storeDirectory: t.TempDir()}
	f.clock = clockwork.NewFakeClockAt(time.Date(2027, 1, 4, 9, 0, 0, 0, time.UTC))
	f.db = databasetest.Open(t, f.clock)
	f.store = &faultyStore{Store: disk.NewStore(disk.Options{Directory: f.storeDirectory, Clock: f.clock})}
	options := mediatest.NewOptions(t, f.db, f.clock)
	options.Store, options.Transcoder, options.Enqueuer = f.store, f.transcoder, f.queue
	f.service, f.workDirectory = media.NewService(options), options.WorkDirectory
	f.owner = f.createApplicant()
	return f
}

// faultyStore fails writes and deletions while err is set.
type faultyStore struct {
	media.Store
	err error
}

func (s *faultyStore) PutObject(ctx context.Context, key string, body io.ReadSeeker) error {
	if s.err != nil {
		return s.err
	}
	return s.Store.PutObject(ctx, key, body)
}

func (s *faultyStore) DeleteObjects(ctx context.Context, prefix string) error {
	if s.err != nil {
		return s.err
	}
	return s.Store.DeleteObjects(ctx, prefix)
}

// hookedTranscoder runs hook, if set, before ffmpeg.
type hookedTranscoder struct {
	hook func(context.Context, media.TranscodeRequest) error
}

func (h *hookedTranscoder) TranscodeVideo(ctx context.Context, request media.TranscodeRequest) (time.Duration, error) {
	if h.hook != nil {
		if err := h.hook(ctx, request); err != nil {
			return 0, err
		}
	}
	return ffmpeg.Transcoder{}.TranscodeVideo(ctx, request)
}

func (f *fixture) createLearner() account.Actor {
	f.userCount++
	user := account.User{
		ID: uuid.New(), Phone: fmt.Sprintf("+256772%06d", f.userCount), Name: "Sarah Nakato", District: new("Mbale"),
		Enterprises: []string{}, Role: account.RoleLearner, Language: "en",
	}
	require.NoError(f, f.db.Create(&user).Error)
	return account.Actor{UserID: user.ID, Role: user.Role}
}

func (f *fixture) createApplicant() account.Actor {
	actor := f.createLearner()
	form := instructor.Form{
		Bio: "Bio", Enterprises: []string{"dairy"}, District: "Mbale", MomoNumber: "+256772000111", MomoNetwork: "MTN",
	}
	_, err := (&instructor.Service{DB: f.db, Clock: f.clock}).SubmitApplication(f.Context(), actor, form)
	require.NoError(f, err)
	return actor
}

func (f *fixture) createUpload(sizeBytes int64) uuid.UUID {
	request := media.UploadRequest{ID: uuid.New(), Kind: media.KindLesson, SizeBytes: sizeBytes}
	_, err := f.service.CreateUpload(f.Context(), f.owner, request)
	require.NoError(f, err)
	return request.ID
}

func (f *fixture) saveChunk(id uuid.UUID, index, sizeBytes int) error {
	return f.service.SaveChunk(f.Context(), f.owner, id, index, strings.NewReader(strings.Repeat("x", sizeBytes)))
}

// uploadVideo returns a processing video of 5 seconds.
func (f *fixture) uploadVideo(kind media.VideoKind) uuid.UUID {
	return mediatest.UploadVideo(f, f.service, f.owner, kind, mediatest.GenerateVideo(f, 5))
}

func (f *fixture) transcodeVideo(id uuid.UUID) media.Video {
	require.NoError(f, f.service.TranscodeVideo(f.Context(), id))
	return f.getVideo(id)
}

func (f *fixture) getVideo(id uuid.UUID) media.Video {
	var video media.Video
	require.NoError(f, f.db.Take(&video, "id = ?", id).Error)
	return video
}

func (f *fixture) getResource(rawURL string) (media.Resource, error) {
	parsed, err := url.Parse(rawURL)
	require.NoError(f, err)
	return f.service.GetResource(f.Context(), strings.TrimPrefix(parsed.Path, media.RoutePrefix), parsed.Query())
}

// listFileNames returns the base name of every file under directory.
func (f *fixture) listFileNames(directory string) []string {
	var names []string
	require.NoError(f, filepath.WalkDir(directory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, entry.Name())
		}
		return err
	}))
	return names
}
