import { t } from '@/i18n';
import { RequestErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface DestructiveActionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  mutation: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function DestructiveActionSheet({
  title,
  message,
  confirmLabel,
  mutation,
  onConfirm,
  onClose,
}: DestructiveActionSheetProps) {
  return (
    <Sheet title={title} isLocked={mutation.isPending} onClose={onClose}>
      <Text color="onSurfaceVariant" style={{ paddingHorizontal: 4, paddingBottom: 8 }}>
        {message}
      </Text>
      <RequestErrorBanner error={mutation.error} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={mutation.isPending}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={mutation.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
