import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';

import { MainAmount, useAmountMask } from '@/components/AmountText';
import { GradientSurface } from '@/components/GradientSurface';
import { StatusTag } from '@/components/StatusTag';
import { Text } from '@/components/Text';
import { ToolbarButton } from '@/components/ToolbarButton';
import type { Line } from '@/data/api/schema';
import { usePreferencesStore } from '@/data/preferences';
import { Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { isBilled } from '@/domain/lines/lineType';
import { joinParts } from '@/domain/text/bidi';
import { LineActions } from '@/features/lineDetail';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';

export function LineBalanceCard({ line }: { line: Line }) {
  const maskAmounts = useAmountMask();
  const areAmountsHidden = usePreferencesStore(state => state.areAmountsHidden);
  const note = describeDebtOrCredit(line);
  return (
    <GradientSurface lineType={line.type} style={{ padding: 20, borderRadius: RADII.sheet }}>
      <Row wrap gap={8} style={{ paddingEnd: 32 }}>
        <Text variant="footnote" color="onGradientVariant">
          {t(isBilled(line.type) ? 'home.amountDue' : 'home.balance')}
        </Text>
        {line.overdue && <StatusTag tone="error" label={t('home.overdue')} />}
        {line.partPaid && <StatusTag tone="warning" label={t('home.partPaid')} />}
      </Row>
      <MainAmount
        fils={isBilled(line.type) ? line.amountDueFils : line.balanceFils}
        color="onGradient"
        currencyColor="onGradientVariant"
      />
      <Text variant="footnote" color="onGradientVariant">
        {joinParts(localizeText(line.planName), describeDeadline(line))}
      </Text>
      {note !== undefined && (
        <Text variant="footnote" weight="semibold" color="onGradient" style={{ marginTop: 4 }}>
          {maskAmounts(note)}
        </Text>
      )}
      <View style={{ marginTop: 14 }}>
        <LineActions line={line} isOnGradient />
      </View>
      <View style={{ position: 'absolute', top: 8, end: 8 }}>
        <ToolbarButton
          isPlain
          color="onGradient"
          icon={areAmountsHidden ? EyeOff : Eye}
          label={t(areAmountsHidden ? 'home.showAmounts' : 'home.hideAmounts')}
          onPress={toggleAmounts}
        />
      </View>
    </GradientSurface>
  );
}

function toggleAmounts() {
  usePreferencesStore.setState(state => ({ areAmountsHidden: !state.areAmountsHidden }));
}

function describeDeadline({ expiryDate, dueDate, status, overdue }: Line): string {
  if (expiryDate) {
    return t(status === 'expired' ? 'home.expiredOn' : 'home.validUntil', {
      date: formatDayAndMonth(expiryDate),
    });
  }
  if (dueDate)
    return t(overdue ? 'home.overdueSince' : 'home.dueBy', { date: formatDayAndMonth(dueDate) });
  return t('home.allPaid');
}

function describeDebtOrCredit(line: Line): string | undefined {
  if (line.debtDueDate) {
    return t('home.debt', {
      amount: formatJod(line.deferredDebtFils),
      date: formatDayAndMonth(line.debtDueDate),
    });
  }
  if (isBilled(line.type) && line.balanceFils > 0)
    return t('home.credit', { amount: formatJod(line.balanceFils) });
  return undefined;
}
