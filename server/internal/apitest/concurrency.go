// Sends requests concurrently.

package apitest

import (
	"net/http"
	"sync"

	"ensigo/server/internal/contract"
)

// CountOutcomes calls send requestCount times at once, and counts the responses by error code.
// A success has the empty code.
func CountOutcomes(requestCount int, send func(index int) Response) map[contract.ErrorCode]int {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()

	counts := map[contract.ErrorCode]int{}
	for _, response := range responses {
		var failure contract.Error
		if response.Status >= http.StatusBadRequest {
			failure = Decode[contract.Error](response, response.Status)
		}
		counts[failure.Code]++
	}
	return counts
}
