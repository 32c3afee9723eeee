import type { ReactNode } from 'react';
import { ListItem } from '@/components/ListItem';
import { SupportingText } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { joinParts } from '@/domain/text/bidi';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { SERVICE_CATEGORY_ICONS } from '../categories';
import { describeServicePrice, type ServiceEntry } from '../serviceEntries';

interface ServiceItemProps {
  entry: ServiceEntry;
  showsRenewal?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ServiceItem({ entry, showsRenewal, ...itemProps }: ServiceItemProps) {
  const { renewsAt, failureReason } = entry;
  const renewal = renewsAt && t('services.renewsOn', { date: formatDayAndMonth(renewsAt) });
  return (
    <ListItem
      {...itemProps}
      leading={<TintedIcon {...SERVICE_CATEGORY_ICONS[entry.category]} />}
      title={localizeText(entry.name)}
      subtitle={
        <>
          {joinParts(showsRenewal && renewal, describeServicePrice(entry))}
          {failureReason && (
            <SupportingText color="error">{`\n${localizeText(failureReason)}`}</SupportingText>
          )}
        </>
      }
    />
  );
}
