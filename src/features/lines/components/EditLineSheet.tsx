import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DestructiveActionSheet } from '@/components/DestructiveActionSheet';
import { getLineName } from '@/components/lines/lineLabels';
import { Sheet } from '@/components/Sheet';
import { SupportingText } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { Line } from '@/data/api/schema';
import { useRenameLineMutation, useUnlinkLineMutation } from '@/data/queries/lines';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { countCharacters, MAX_NICKNAME_LENGTH } from '@/domain/lines/nickname';
import { t } from '@/i18n';

export function EditLineSheet({ line, onClose }: { line: Line; onClose: () => void }) {
  const renameLine = useRenameLineMutation(line.id);
  const unlinkLine = useUnlinkLineMutation(line.id);
  const [nickname, setNickname] = useState(line.nickname);
  const [isRemoving, setIsRemoving] = useState(false);
  const characterCount = countCharacters(nickname);
  const isTooLong = characterCount > MAX_NICKNAME_LENGTH;

  if (isRemoving) {
    return (
      <DestructiveActionSheet
        title={t('lines.removeTitle', { name: getLineName(line) })}
        message={t('lines.removeMessage')}
        confirmLabel={t('lines.remove')}
        mutation={unlinkLine}
        onConfirm={() => unlinkLine.mutate(undefined, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={getLineName(line)}
      subtitle={formatMsisdn(line.msisdn)}
      isLocked={renameLine.isPending}
      onClose={onClose}
    >
      <TextField
        label={t('lines.nickname')}
        labelTrailing={
          <SupportingText>
            {t('lines.lineCount', { used: characterCount, max: MAX_NICKNAME_LENGTH })}
          </SupportingText>
        }
        placeholder={t(`lines.defaultNames.${line.type}`)}
        value={nickname}
        onChangeText={setNickname}
        error={isTooLong ? t('lines.nicknameTooLong') : undefined}
      />
      <RequestErrorBanner error={renameLine.error} />
      <Button
        label={t('common.save')}
        requiresConnection
        isDisabled={isTooLong}
        isLoading={renameLine.isPending}
        onPress={() => renameLine.mutate(nickname, { onSuccess: onClose })}
      />
      <Button
        variant="destructive"
        icon={Trash2}
        label={t('lines.remove')}
        onPress={() => setIsRemoving(true)}
      />
    </Sheet>
  );
}
