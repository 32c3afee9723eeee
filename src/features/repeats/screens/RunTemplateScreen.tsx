import { router, useLocalSearchParams } from 'expo-router';
import CardSim from 'lucide-react-native/icons/card-sim';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { getProblem } from '@/data/api/errors';
import type { VoiceShortcut } from '@/data/api/schema';
import { useVoiceShortcutQuery } from '@/data/queries/voiceShortcuts';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { DeleteTemplateSheet } from '../components/DeleteTemplateSheet';
import { RunLayout, RunProgress } from '../components/RunLayout';
import { useCheckoutRedirect } from '../hooks/useCheckoutRedirect';

// A link whose id is not a UUID is refused as malformed.
const NOT_FOUND_CODES = ['not_found', 'malformed_request'];

/** The target of a saved template's voice link. It opens the confirmation and sends no payment. */
export function RunTemplateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVoiceShortcutQuery(id);
  const template = query.data;
  useCheckoutRedirect(template?.transactionTemplate);

  if (NOT_FOUND_CODES.includes(getProblem(query.error)?.code ?? '')) return <NotFoundState />;
  if (template && !template.transactionTemplate) return <LineRemovedState template={template} />;
  return <RunProgress query={query} />;
}

function NotFoundState() {
  return (
    <RunLayout>
      <EmptyState
        icon={MicOff}
        tone="neutral"
        title={t('repeats.notFoundTitle')}
        message={t('repeats.notFoundMessage')}
      >
        <Button label={t('repeats.yourRepeats')} onPress={() => router.dismissTo('/repeats')} />
      </EmptyState>
    </RunLayout>
  );
}

function LineRemovedState({ template }: { template: VoiceShortcut }) {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <RunLayout>
      <EmptyState
        icon={CardSim}
        tone="warning"
        title={t('repeats.lineRemovedTitle')}
        message={t('repeats.lineRemovedMessage', { phrase: template.phrase })}
      >
        <Button label={t('lines.add')} onPress={() => router.replace('/add-line')} />
        <Button
          variant="secondary"
          label={t('repeats.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </EmptyState>
      {isDeleting && (
        <DeleteTemplateSheet
          template={template}
          onDeleted={navigateBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </RunLayout>
  );
}
