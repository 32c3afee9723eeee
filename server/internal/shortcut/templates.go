package shortcut

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/history"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/usertext"
)

const maxTemplatesPerUser = 10

var (
	errNotRepeatable = problem.New(problem.Conflict, "transaction_not_repeatable")
	errTemplateLimit = problem.New(problem.Conflict, "template_limit_reached")
	errPhraseEmpty   = problem.New(problem.Invalid, "phrase_empty")
	errPhraseTaken   = problem.New(problem.Conflict, "phrase_taken")
)

// Template is a transaction that the user saved to repeat by a phrase.
type Template struct {
	ID     uuid.UUID
	Phrase string
	Entry  history.Entry // Its RepeatIntent is nil while a line that it needs is unlinked.
}

// ListTemplates returns the user's templates, oldest first.
func (s *Service) ListTemplates(ctx context.Context, userID uuid.UUID) ([]Template, error) {
	return listTemplates(ctx, s.DB.Queries, userID)
}

// GetTemplate returns one of the user's templates.
func (s *Service) GetTemplate(ctx context.Context, userID, templateID uuid.UUID) (Template, error) {
	templates, err := s.ListTemplates(ctx, userID)
	if err != nil {
		return Template{}, err
	}
	return findTemplate(templates, templateID)
}

// CreateTemplate saves a repeatable transaction. If it has a template, that is returned unchanged.
func (s *Service) CreateTemplate(ctx context.Context, userID, transactionID uuid.UUID, phrase string) (Template, error) {
	entry, err := s.History.GetEntry(ctx, userID, transactionID)
	if err != nil {
		return Template{}, err
	}
	template := Template{ID: postgres.NewID(), Phrase: usertext.NormalizeLabel(phrase), Entry: entry}
	err = s.changeTemplates(ctx, userID, func(tx *postgres.Tx, templates []Template) error {
		existing, isSaved := lo.Find(templates, func(other Template) bool { return other.Entry.ID == transactionID })
		switch {
		case isSaved:
			template = existing
			return nil
		case entry.RepeatIntent == nil:
			return errNotRepeatable
		case len(templates) >= maxTemplatesPerUser:
			return errTemplateLimit
		default:
			return s.saveTemplate(ctx, tx, userID, template, templates)
		}
	})
	return template, err
}

// SetPhrase changes the phrase of one of the user's templates.
func (s *Service) SetPhrase(ctx context.Context, userID, templateID uuid.UUID, phrase string) (Template, error) {
	var template Template
	err := s.changeTemplates(ctx, userID, func(tx *postgres.Tx, templates []Template) (err error) {
		if template, err = findTemplate(templates, templateID); err != nil {
			return err
		}
		template.Phrase = usertext.NormalizeLabel(phrase)
		return s.saveTemplate(ctx, tx, userID, template, templates)
	})
	return template, err
}

// DeleteTemplate deletes one of the user's templates and keeps its transaction.
func (s *Service) DeleteTemplate(ctx context.Context, userID, templateID uuid.UUID) error {
	return s.changeTemplates(ctx, userID, func(tx *postgres.Tx, templates []Template) error {
		if _, err := findTemplate(templates, templateID); err != nil {
			return err
		}
		return tx.DeleteTransactionTemplate(ctx, userID, templateID)
	})
}

// changeTemplates passes the user's templates to change. The user's row is locked, so concurrent
// requests cannot exceed maxTemplatesPerUser or share a phrase.
func (s *Service) changeTemplates(ctx context.Context, userID uuid.UUID, change func(*postgres.Tx, []Template) error) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		templates, err := listTemplates(ctx, tx.Queries, userID)
		if err != nil {
			return err
		}
		return change(tx, templates)
	})
}

func (s *Service) saveTemplate(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, template Template, templates []Template) error {
	if template.Phrase == "" {
		return errPhraseEmpty
	}
	isPhraseTaken := slices.ContainsFunc(templates, func(other Template) bool {
		return other.ID != template.ID && strings.EqualFold(other.Phrase, template.Phrase)
	})
	if isPhraseTaken {
		return errPhraseTaken
	}
	return tx.UpsertTransactionTemplate(ctx, postgres.UpsertTransactionTemplateParams{
		ID:            template.ID,
		UserID:        userID,
		TransactionID: template.Entry.ID,
		Phrase:        template.Phrase,
		CreatedAt:     s.Now(),
	})
}

func listTemplates(ctx context.Context, queries *postgres.Queries, userID uuid.UUID) ([]Template, error) {
	rows, err := queries.ListTransactionTemplates(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list transaction templates of user %s: %w", userID, err)
	}
	return lo.Map(rows, func(row postgres.ListTransactionTemplatesRow, _ int) Template {
		return Template{ID: row.ID, Phrase: row.Phrase, Entry: history.NewEntry(row.Transaction, userID, row.LineID)}
	}), nil
}

func findTemplate(templates []Template, templateID uuid.UUID) (Template, error) {
	template, isFound := lo.Find(templates, func(template Template) bool { return template.ID == templateID })
	if !isFound {
		return Template{}, problem.ErrNotFound
	}
	return template, nil
}
