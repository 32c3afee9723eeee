import { DestructiveActionSheet } from '@/components/DestructiveActionSheet';
import { showSnackbar } from '@/components/Snackbar';
import type { VoiceShortcut } from '@/data/api/schema';
import { useDeleteVoiceShortcutMutation } from '@/data/queries/voiceShortcuts';
import { t } from '@/i18n';

interface DeleteTemplateSheetProps {
  template: VoiceShortcut;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteTemplateSheet({ template, onDeleted, onClose }: DeleteTemplateSheetProps) {
  const deleteTemplate = useDeleteVoiceShortcutMutation(template.id);

  function onSuccess() {
    showSnackbar(t('repeats.deleted'));
    onDeleted();
  }

  return (
    <DestructiveActionSheet
      title={t('repeats.deleteTitle', { phrase: template.phrase })}
      message={t('repeats.deleteMessage')}
      confirmLabel={t('repeats.delete')}
      mutation={deleteTemplate}
      onConfirm={() => deleteTemplate.mutate(undefined, { onSuccess })}
      onClose={onClose}
    />
  );
}
