// The charges and transfers of the local MTN server.

package mtntest

import (
	"cmp"
	"encoding/json"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/momohttp/providertest"
)

var (
	msisdnPattern  = regexp.MustCompile(`^256\d{9}$`)
	messagePattern = regexp.MustCompile(`^[^'&]{1,160}$`)
)

// Party is a wallet.
type Party struct {
	PartyIDType string `json:"partyIdType"`
	PartyID     string `json:"partyId"`
}

// Transaction is a charge or a transfer, in the shape of its status body.
type Transaction struct {
	Product     string    `json:"-"`
	Reference   uuid.UUID `json:"-"`
	CallbackURL string    `json:"-"`

	Amount                 string `json:"amount"`
	Currency               string `json:"currency"`
	ExternalID             string `json:"externalId"`
	Payer                  Party  `json:"payer,omitzero"`
	Payee                  Party  `json:"payee,omitzero"`
	PayerMessage           string `json:"payerMessage"`
	PayeeNote              string `json:"payeeNote"`
	Status                 string `json:"status"`
	Reason                 string `json:"reason,omitempty"`
	FinancialTransactionID string `json:"financialTransactionId,omitempty"`
}

// ListTransactions returns the transactions of product, oldest first.
func (s *Server) ListTransactions(product string) []Transaction {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var transactions []Transaction
	for _, transaction := range s.transactions {
		if transaction.Product == product {
			transactions = append(transactions, *transaction)
		}
	}
	return transactions
}

// CompleteCharges ends every pending charge and sends no callback. An empty reason approves them.
func (s *Server) CompleteCharges(reason string) []Transaction {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var completed []Transaction
	for index, transaction := range s.transactions {
		if transaction.Status == "PENDING" {
			transaction.complete(index, reason)
			completed = append(completed, *transaction)
		}
	}
	return completed
}

// ApproveCharges debits every pending charge, and delivers its unsigned callback with PUT.
func (s *Server) ApproveCharges(t testing.TB) {
	t.Helper()
	for _, transaction := range s.CompleteCharges("") {
		require.Equal(t, http.StatusOK, providertest.SendCallback(t, http.MethodPut, transaction.CallbackURL, transaction))
	}
}

func (t *Transaction) complete(index int, reason string) {
	t.Status, t.Reason = "FAILED", reason
	if reason == "" {
		t.Status, t.FinancialTransactionID = "SUCCESSFUL", strconv.Itoa(1_000_000+index)
	}
}

func (t *Transaction) isValid() bool {
	party := cmp.Or(t.Payer, t.Payee)
	return t.Reference.Version() == 4 && t.ExternalID != "" && (t.Payer == party) == (t.Product == Collection) &&
		party.PartyIDType == "MSISDN" && msisdnPattern.MatchString(party.PartyID) &&
		messagePattern.MatchString(t.PayerMessage) && messagePattern.MatchString(t.PayeeNote)
}

func (s *Server) createTransaction(writer http.ResponseWriter, request *http.Request, product string) {
	reference, err := uuid.Parse(request.Header.Get("X-Reference-Id"))
	transaction := &Transaction{
		Product: product, Reference: reference, CallbackURL: request.Header.Get("X-Callback-Url"), Status: "PENDING",
	}
	switch {
	case err != nil || json.NewDecoder(request.Body).Decode(transaction) != nil || !transaction.isValid():
		writer.WriteHeader(http.StatusBadRequest)
	case request.Header.Get("X-Target-Environment") != targetEnvironment:
		writeError(writer, http.StatusInternalServerError, "NOT_ALLOWED_TARGET_ENVIRONMENT")
	case transaction.Currency != "UGX":
		writeError(writer, http.StatusInternalServerError, "INVALID_CURRENCY")
	case slices.Contains(request.Header.Values("X-Callback-Url"), ""):
		writer.WriteHeader(http.StatusInternalServerError)
	case s.findTransaction(product, reference.String()) != nil:
		writeError(writer, http.StatusConflict, "RESOURCE_ALREADY_EXIST")
	default:
		if product == Disbursement {
			transaction.complete(len(s.transactions), "")
		}
		s.transactions = append(s.transactions, transaction)
		writer.WriteHeader(http.StatusAccepted)
	}
}

func (s *Server) getTransaction(writer http.ResponseWriter, request *http.Request, product string) {
	transaction := s.findTransaction(product, request.PathValue("reference"))
	if transaction == nil || request.Header.Get("X-Target-Environment") != targetEnvironment {
		writeError(writer, http.StatusNotFound, "RESOURCE_NOT_FOUND")
		return
	}
	providertest.WriteJSON(writer, http.StatusOK, transaction)
}

func (s *Server) findTransaction(product, reference string) *Transaction {
	for _, transaction := range s.transactions {
		if transaction.Product == product && transaction.Reference.String() == reference {
			return transaction
		}
	}
	return nil
}

func writeError(writer http.ResponseWriter, statusCode int, code string) {
	providertest.WriteJSON(writer, statusCode, map[string]string{"code": code, "message": "The request failed."})
}
