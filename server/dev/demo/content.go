// Reads the demo content. Its people and figures are invented, its farming advice is model-written
// sample text, and its Luganda is model-translated.

package demo

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"go.yaml.in/yaml/v3"

	"ensigo/server/dev/demo/artwork"
)

//go:embed content
var contentFiles embed.FS

type content struct {
	Users   map[string]userContent
	Buyers  []string
	Courses []courseContent
	Shorts  []shortContent
}

type userContent struct {
	Name, Phone, District string
	Enterprises           []string
	Application           *applicationContent
}

type applicationContent struct {
	Bio          string
	YearsFarming int  `yaml:"yearsFarming"`
	IsPending    bool `yaml:"isPending"`
	Photos       []artwork.Scene
}

type courseContent struct {
	Title, Author, Category, Description string
	// Stage is "draft", "in_review", or empty for a published course.
	Stage          string
	SpokenLanguage string `yaml:"spokenLanguage"`
	PriceUgx       int64  `yaml:"priceUgx"`
	Scene          artwork.Scene
	Modules        []moduleContent
	// Stars has one entry for each sale, which is the buyer's rating.
	Stars []int
	// Learner is set if the demo learner owns the course.
	Learner *struct {
		CompletedLessonCount int `yaml:"completedLessonCount"`
	}
	Questions []questionContent
	// PendingRevision is an edit of the published course that awaits review.
	PendingRevision *struct {
		Title    string
		PriceUgx int64 `yaml:"priceUgx"`
	} `yaml:"pendingRevision"`
}

type moduleContent struct {
	Title   string
	Lessons []lessonContent
}

type lessonContent struct {
	Title, Advice, Sprite string
}

type questionContent struct {
	Text, Answer  string
	HoursAgo      int  `yaml:"hoursAgo"`
	IsFromLearner bool `yaml:"isFromLearner"`
	Photo         *artwork.Scene
}

type shortContent struct {
	Title, Advice, Author, Category string
	Scene                           artwork.Scene
	ViewCount                       int  `yaml:"viewCount"`
	IsPending                       bool `yaml:"isPending"`
}

// readContent returns the courses in the order of their file names, which is the catalog's order.
func readContent() (content, error) {
	var result content
	coursePaths, err := fs.Glob(contentFiles, "content/courses/*.yaml")
	err = errors.Join(err, decodeFile("content/people.yaml", &result), decodeFile("content/shorts.yaml", &result.Shorts))
	result.Courses = make([]courseContent, len(coursePaths))
	for index, path := range coursePaths {
		err = errors.Join(err, decodeFile(path, &result.Courses[index]))
	}
	return result, err
}

func decodeFile(path string, target any) error {
	data, err := contentFiles.ReadFile(path)
	if err != nil {
		return err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	if err := decoder.Decode(target); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}

func (c courseContent) listLessons() []lessonContent {
	var lessons []lessonContent
	for _, module := range c.Modules {
		lessons = append(lessons, module.Lessons...)
	}
	return lessons
}
