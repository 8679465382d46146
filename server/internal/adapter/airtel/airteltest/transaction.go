// The charges and payouts of the local Airtel server.

package airteltest

import (
	"encoding/json"
	"maps"
	"net/http"
	"regexp"
	"slices"
)

var (
	msisdnPattern    = regexp.MustCompile(`^[1-9]\d{8}$`)
	idPattern        = regexp.MustCompile(`^[A-Za-z0-9]{5,64}$`)
	referencePattern = regexp.MustCompile(`^[A-Za-z0-9]{4,64}$`)
)

// Transaction is a charge or a payout. An enquiry reports no amount.
type Transaction struct {
	ID            string `json:"id"`
	Status        string `json:"status"`
	AirtelMoneyID string `json:"airtel_money_id,omitempty"`

	MSISDN       string `json:"-"`
	Amount       int64  `json:"-"`
	ResponseCode string `json:"-"`
}

type orderBody struct {
	Reference   string
	PIN         string
	Subscriber  struct{ MSISDN string }
	Payee       struct{ MSISDN string }
	Transaction struct {
		ID     string
		Type   string
		Amount int64
	}
}

// CompleteCharges gives every charge in progress status and responseCode, and returns them.
func (s *Server) CompleteCharges(status, responseCode string) []Transaction {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var completed []Transaction
	for id, charge := range s.charges {
		if charge.Status == "TIP" {
			charge.Status, charge.ResponseCode = status, responseCode
			if status == "TS" {
				charge.AirtelMoneyID = "MP" + id[:8]
			}
			s.charges[id] = charge
			completed = append(completed, charge)
		}
	}
	return completed
}

// ListPayouts returns the payouts that reached a wallet.
func (s *Server) ListPayouts() []Transaction {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Collect(maps.Values(s.payouts))
}

func (s *Server) createCharge(request *http.Request) any {
	body, isValid := decodeOrder(request)
	if !isValid || !msisdnPattern.MatchString(body.Subscriber.MSISDN) {
		return newRefusal("DP00800001009")
	}
	id := body.Transaction.ID
	s.charges[id] = Transaction{
		ID: id, Status: "TIP", MSISDN: body.Subscriber.MSISDN, Amount: body.Transaction.Amount, ResponseCode: "DP00800001006",
	}
	return newEnvelope(Transaction{ID: id, Status: "SUCCESS", ResponseCode: "DP00800001006"})
}

func (s *Server) getCharge(request *http.Request) any {
	if charge, found := s.charges[request.PathValue("id")]; found {
		return newEnvelope(charge)
	}
	return newRefusal("DP00800001025")
}

func (s *Server) createPayout(request *http.Request) any {
	body, isValid := decodeOrder(request)
	id := body.Transaction.ID
	_, isDuplicate := s.payouts[id]
	switch {
	case !isValid || body.Transaction.Type != "B2C":
		return newRefusal("DP00900001013")
	case !msisdnPattern.MatchString(body.Payee.MSISDN):
		return newRefusal("DP00900001012")
	case body.PIN != encryptedPIN:
		return newGatewayError("ROUTER116")
	case isDuplicate:
		return newRefusal("DP00900001017")
	}
	s.payouts[id] = Transaction{
		ID: id, Status: "TS", AirtelMoneyID: "CI" + id[:5],
		MSISDN: body.Payee.MSISDN, Amount: body.Transaction.Amount, ResponseCode: "DP00900001001",
	}
	return newEnvelope(s.payouts[id])
}

func (s *Server) getPayout(request *http.Request) any {
	if payout, found := s.payouts[request.PathValue("id")]; found && request.URL.Query().Get("transactionType") == "B2C" {
		return newEnvelope(payout)
	}
	return newRefusal("DP00900001015")
}

func decodeOrder(request *http.Request) (body orderBody, isValid bool) {
	err := json.NewDecoder(request.Body).Decode(&body)
	return body, err == nil && idPattern.MatchString(body.Transaction.ID) && referencePattern.MatchString(body.Reference)
}

func newEnvelope(transaction Transaction) any {
	return map[string]any{
		"data":   map[string]any{"transaction": transaction},
		"status": map[string]any{"code": "200", "success": true, "response_code": transaction.ResponseCode},
	}
}

func newRefusal(responseCode string) any {
	return map[string]any{"status": map[string]any{"code": "500", "success": false, "response_code": responseCode}}
}
