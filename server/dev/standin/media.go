// The local disk store and the transcoder.

package standin

// MediaStandIns replace the S3 store.
type MediaStandIns struct{}

func (s *Set) addMedia(Options) {}
