// Search: full-text matching of a query whose words are first looked up in the catalog's vocabulary.
//
// Comparing trigrams with the vocabulary, not with every description, keeps the cost of a search
// nearly independent of the number of courses. The resulting tsquery has only exact words that
// exist, whose frequency PostgreSQL can estimate when it chooses an index.

package course

import (
	"fmt"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// alternativesQuery returns, for each stemmed word of a query, the known terms that start with it,
// that resemble it, or that differ by two swapped letters. Trigrams miss that last error in a short
// word: "diary" and "dairy" have a similarity of 0.2.
const alternativesQuery = `
	SELECT ARRAY(
		(SELECT term FROM search_terms WHERE term >= word AND term < word || U&'\+10FFFF' ORDER BY term LIMIT 10)
		UNION
		(SELECT term FROM search_terms WHERE term % word AND similarity(term, word) >= 0.4 ORDER BY term <-> word, term LIMIT 4)
		UNION
		SELECT term FROM search_terms WHERE length(word) >= 4 AND term = ANY (ARRAY(
			SELECT overlay(word PLACING reverse(substr(word, position, 2)) FROM position)
			FROM generate_series(1, length(word) - 1) position
		))
	) AS terms
	FROM unnest(tsvector_to_array(to_tsvector('english', ?))) word
	LIMIT 8`

var termEscaper = strings.NewReplacer(`\`, `\\`, `'`, `''`)

// listSearchTiers ranks courses that have every word in their title, instructor or category; then
// those that have every word anywhere; then those that have any word. An unknown word is ignored.
func listSearchTiers(db *gorm.DB, query string) ([]clause.Expr, error) {
	var words []struct {
		Terms pq.StringArray `gorm:"type:text[]"`
	}
	if err := db.Raw(alternativesQuery, query).Find(&words).Error; err != nil {
		return nil, fmt.Errorf("find search terms: %w", err)
	}
	var wordQueries []string
	for _, word := range words {
		if len(word.Terms) > 0 {
			wordQueries = append(wordQueries, formatAnyOf(word.Terms))
		}
	}
	if len(wordQueries) == 0 {
		return nil, nil
	}

	everyWord, anyWord := strings.Join(wordQueries, " & "), strings.Join(wordQueries, " | ")
	tiers := []clause.Expr{
		gorm.Expr("e.headline_vector @@ ?::tsquery", everyWord),
		gorm.Expr("e.search_vector @@ ?::tsquery AND NOT e.headline_vector @@ ?::tsquery", everyWord, everyWord),
	}
	if len(wordQueries) > 1 {
		tiers = append(tiers,
			gorm.Expr("e.search_vector @@ ?::tsquery AND NOT e.search_vector @@ ?::tsquery", anyWord, everyWord))
	}
	return tiers, nil
}

// formatAnyOf returns a tsquery that matches any of terms.
func formatAnyOf(terms []string) string {
	quotedTerms := make([]string, len(terms))
	for index, term := range terms {
		quotedTerms[index] = "'" + termEscaper.Replace(term) + "'"
	}
	return "(" + strings.Join(quotedTerms, " | ") + ")"
}
