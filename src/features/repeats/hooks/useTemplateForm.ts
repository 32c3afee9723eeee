import { useState } from 'react';

import { showSnackbar } from '@/components/Snackbar';
import type { Transaction } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import {
  useCreateVoiceShortcutMutation,
  useUpdateVoiceShortcutMutation,
  useVoiceShortcutsQuery,
} from '@/data/queries/voiceShortcuts';
import { t } from '@/i18n';
import { getPhraseError, suggestPhrase } from '../phrases';

/** Saves `transaction` as a template, or changes the phrase of the template that it already has. */
export function useTemplateForm(transaction: Transaction, onSaved: () => void) {
  const lines = useLines();
  const template = useVoiceShortcutsQuery().data?.find(
    saved => saved.transaction.id === transaction.id,
  );
  const createTemplate = useCreateVoiceShortcutMutation(transaction.id);
  const updateTemplate = useUpdateVoiceShortcutMutation();
  const [typedPhrase, setTypedPhrase] = useState<string>();
  const phrase = typedPhrase ?? template?.phrase ?? suggestPhrase(transaction, lines);
  const mutation = template ? updateTemplate : createTemplate;

  function changePhrase(text: string) {
    setTypedPhrase(text);
    if (mutation.isError) mutation.reset();
  }

  function onSuccess() {
    showSnackbar(t('repeats.saved'));
    onSaved();
  }

  function saveTemplate() {
    if (template) updateTemplate.mutate({ id: template.id, phrase: phrase.trim() }, { onSuccess });
    else createTemplate.mutate(phrase.trim(), { onSuccess });
  }

  return {
    editorProps: {
      transaction,
      phrase,
      requestError: mutation.error,
      onChangePhrase: changePhrase,
    },
    saveButtonProps: {
      label: t('common.save'),
      requiresConnection: true,
      isDisabled: getPhraseError(phrase) !== undefined,
      isLoading: mutation.isPending,
      onPress: saveTemplate,
    },
  };
}
