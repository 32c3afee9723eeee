import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { VoiceShortcut } from '@/data/api/schema';
import { t } from '@/i18n';
import { useTemplateForm } from '../hooks/useTemplateForm';
import { DeleteTemplateSheet } from './DeleteTemplateSheet';
import { PhraseEditor } from './PhraseEditor';

interface EditTemplateSheetProps {
  template: VoiceShortcut;
  onClose: () => void;
}

export function EditTemplateSheet({ template, onClose }: EditTemplateSheetProps) {
  const { editorProps, saveButtonProps } = useTemplateForm(template.transaction, onClose);
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting)
    return <DeleteTemplateSheet template={template} onDeleted={onClose} onClose={onClose} />;

  return (
    <Sheet title={t('repeats.editTitle')} isLocked={saveButtonProps.isLoading} onClose={onClose}>
      <PhraseEditor {...editorProps} />
      <Button {...saveButtonProps} />
      <Button
        variant="destructive"
        icon={Trash2}
        label={t('repeats.delete')}
        onPress={() => setIsDeleting(true)}
      />
    </Sheet>
  );
}
