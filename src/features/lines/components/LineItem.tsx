import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';

import { AmountText } from '@/components/AmountText';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { getLineName } from '@/components/lines/lineLabels';
import { StatusTag } from '@/components/StatusTag';
import { SupportingText, Text } from '@/components/Text';
import { ToolbarButton } from '@/components/ToolbarButton';
import { Touchable } from '@/components/Touchable';
import type { Line } from '@/data/api/schema';
import type { ColorName } from '@/design-system/colors';
import { Column, Row } from '@/design-system/layout';
import { useHasLargeText } from '@/design-system/useHasLargeText';
import { isBilled } from '@/domain/lines/lineType';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';

interface LineItemProps {
  line: Line;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function LineItem({ line, isSelected, onSelect, onEdit }: LineItemProps) {
  const name = getLineName(line);
  const hasLargeText = useHasLargeText();
  const amount = getHeadlineAmount(line);
  return (
    <Row>
      <Touchable
        onPress={onSelect}
        style={{
          flex: 1,
          flexDirection: 'row',
          flexWrap: hasLargeText ? 'wrap' : 'nowrap',
          alignItems: 'center',
          justifyContent: 'flex-end',
          gap: 12,
          paddingStart: 16,
          paddingVertical: 12,
          marginEnd: -4,
        }}
      >
        <LineAvatar type={line.type} />
        <Column flex={1} style={{ flexBasis: hasLargeText ? '70%' : 0 }}>
          <Row wrap style={{ columnGap: 6 }}>
            <Text weight="medium">{name}</Text>
            {isSelected && <StatusTag tone="primary" label={t('lines.selected')} />}
          </Row>
          <SupportingText variant="caption">
            {joinParts(t(`lines.types.${line.type}`), formatMsisdn(line.msisdn))}
          </SupportingText>
          {line.status !== 'active' && (
            <Text variant="caption" weight="semibold" color="error">
              {line.status === 'expired' && line.expiryDate
                ? t('lines.expiredOn', { date: formatDayAndMonth(line.expiryDate) })
                : t(`lines.statuses.${line.status}`)}
            </Text>
          )}
        </Column>
        <Column align="flex-end">
          <AmountText fils={amount.fils} />
          <Text variant="caption" weight="medium" color={amount.color}>
            {amount.label}
          </Text>
        </Column>
      </Touchable>
      <ToolbarButton
        isPlain
        icon={EllipsisVertical}
        label={t('lines.options', { name })}
        onPress={onEdit}
      />
    </Row>
  );
}

function getHeadlineAmount(line: Line): { fils: number; label: string; color: ColorName } {
  if (!isBilled(line.type))
    return { fils: line.balanceFils, label: t('lines.balance'), color: 'onSurfaceVariant' };
  const fils = line.amountDueFils;
  if (line.overdue) return { fils, label: t('lines.overdue'), color: 'error' };
  if (fils > 0) return { fils, label: t('lines.due'), color: 'warning' };
  return { fils, label: t('lines.allPaid'), color: 'onSurfaceVariant' };
}
