// Search: full-text matching of a query whose words are first corrected by trigram similarity.
//
// Comparing trigrams with the catalog's vocabulary, not with every description, keeps the cost of
// a search nearly independent of the number of courses.

package course

import (
	"fmt"
	"slices"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// A transposition in a shorter term too often yields an unrelated word.
const minTranspositionLength = 4

// searchTerm is a stemmed word of the query, with the similar words of the catalog.
type searchTerm struct {
	Term         string
	SimilarTerms pq.StringArray `gorm:"type:text[]"`
}

// searchTermsQuery yields at most 8 terms, each with at most 4 corrections.
const searchTermsQuery = `
	SELECT q.term, ARRAY(
		SELECT t.term FROM search_terms t
		WHERE t.term % q.term AND similarity(t.term, q.term) >= 0.4
		ORDER BY t.term <-> q.term, t.term LIMIT 4
	) AS similar_terms
	FROM unnest(tsvector_to_array(to_tsvector('english', ?))) q (term)
	LIMIT 8`

var lexemeEscaper = strings.NewReplacer(`\`, `\\`, `'`, `''`)

// listSearchTiers ranks courses that have every word in their title, instructor or category; then
// those that have every word anywhere, allowing corrections; then those that have any word.
func listSearchTiers(db *gorm.DB, query string) ([]clause.Expr, error) {
	var terms []searchTerm
	if err := db.Raw(searchTermsQuery, query).Find(&terms).Error; err != nil {
		return nil, fmt.Errorf("find search terms: %w", err)
	}
	if len(terms) == 0 {
		return nil, nil
	}

	var headlineClauses, textClauses []string
	for _, term := range terms {
		headlineClauses = append(headlineClauses, term.formatClause("A"))
		textClauses = append(textClauses, term.formatClause(""))
	}
	allInHeadline := strings.Join(headlineClauses, " & ")
	allInText := strings.Join(textClauses, " & ")
	tiers := []clause.Expr{
		gorm.Expr("e.search_vector @@ ?::tsquery", allInHeadline),
		matchExcept(allInText, allInHeadline),
	}
	if len(terms) > 1 {
		tiers = append(tiers, matchExcept(strings.Join(textClauses, " | "), allInText))
	}
	return tiers, nil
}

func matchExcept(includedQuery, excludedQuery string) clause.Expr {
	return gorm.Expr("e.search_vector @@ ?::tsquery AND NOT e.search_vector @@ ?::tsquery", includedQuery, excludedQuery)
}

// formatClause returns a tsquery that matches the term as a prefix, or any correction of it,
// among the words with the given weight. An empty weight matches every word.
func (t searchTerm) formatClause(weight string) string {
	alternatives := []string{formatLexeme(t.Term, "*"+weight)}
	for _, correction := range slices.Concat(t.SimilarTerms, listTranspositions(t.Term)) {
		if !strings.HasPrefix(correction, t.Term) {
			alternatives = append(alternatives, formatLexeme(correction, weight))
		}
	}
	return "(" + strings.Join(alternatives, " | ") + ")"
}

func formatLexeme(lexeme, labels string) string {
	quoted := "'" + lexemeEscaper.Replace(lexeme) + "'"
	if labels == "" {
		return quoted
	}
	return quoted + ":" + labels
}

// listTranspositions swaps each pair of adjacent letters. Trigrams miss this error in a short
// word: "diary" and "dairy" have a similarity of 0.2.
func listTranspositions(term string) []string {
	letters := []rune(term)
	if len(letters) < minTranspositionLength {
		return nil
	}
	var transpositions []string
	for index := range len(letters) - 1 {
		swapped := slices.Clone(letters)
		swapped[index], swapped[index+1] = swapped[index+1], swapped[index]
		transpositions = append(transpositions, string(swapped))
	}
	return transpositions
}
