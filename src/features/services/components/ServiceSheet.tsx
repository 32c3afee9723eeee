import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { describeUnitQuantity } from '@/components/lines/unitLabels';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { ValueRow } from '@/components/ValueRow';
import type { Line } from '@/data/api/schema';
import { isServicePending } from '@/data/queries/lineDetail';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { SERVICE_CATEGORY_ICONS } from '../categories';
import { confirmServiceChange } from '../confirmServiceChange';
import {
  describeServicePrice,
  getAvailableChange,
  isSubscribed,
  type ServiceEntry,
} from '../serviceEntries';

interface ServiceSheetProps {
  line: Line;
  entry: ServiceEntry;
  onClose: () => void;
}

export function ServiceSheet({ line, entry, onClose }: ServiceSheetProps) {
  const { description, unitKind, unitAmount, renewsAt, failureReason } = entry;
  const change = getAvailableChange(entry);

  function openConfirmation() {
    onClose();
    confirmServiceChange(line, entry);
  }

  return (
    <Sheet
      title={localizeText(entry.name)}
      subtitle={t(`services.categories.${entry.category}`)}
      titleTrailing={<TintedIcon {...SERVICE_CATEGORY_ICONS[entry.category]} size={48} />}
      onClose={onClose}
    >
      {description && <Text style={{ paddingHorizontal: 4 }}>{localizeText(description)}</Text>}
      <ListSection>
        <ValueRow label={t('services.price')} value={describeServicePrice(entry)} />
        {unitKind && unitAmount !== undefined && (
          <ValueRow
            label={t('services.includes')}
            value={describeUnitQuantity(unitKind, unitAmount)}
          />
        )}
        {(change !== 'buy' || isSubscribed(entry)) && (
          <ValueRow label={t('services.status')} value={t(`services.states.${entry.state}`)} />
        )}
        {renewsAt !== undefined && (
          <ValueRow label={t('services.nextRenewal')} value={formatDayAndMonth(renewsAt)} />
        )}
      </ListSection>
      {failureReason && <Banner tone="warning" message={localizeText(failureReason)} />}
      {!isServicePending(entry) && (
        <Button
          variant={change === 'deactivate' ? 'destructive' : 'primary'}
          label={t(`services.changes.${change}`)}
          requiresConnection
          onPress={openConfirmation}
        />
      )}
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
