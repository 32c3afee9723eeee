import { Card } from '@/components/Card';
import { SupportingText, Text } from '@/components/Text';
import type { Line } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { formatFils } from '@/domain/money/amount';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { MeterBar } from './MeterBar';

/** The balance against the plan price. As part of a confirmation, it ignores "hide amounts". */
export function BalanceComparison({ line }: { line: Line }) {
  const shortfallFils = line.planPriceFils - line.balanceFils;
  const isCovered = shortfallFils <= 0;
  return (
    <Card style={{ gap: 8 }}>
      <Row wrap justify="space-between" gap={12}>
        <Figure label={t('renewal.balance')} fils={line.balanceFils} align="flex-start" />
        <Figure label={t('renewal.price')} fils={line.planPriceFils} align="flex-end" />
      </Row>
      <MeterBar
        fraction={isCovered ? 1 : line.balanceFils / line.planPriceFils}
        tone={isCovered ? 'primary' : 'warning'}
      />
      <SupportingText>
        {isCovered
          ? t('renewal.covered')
          : t('renewal.shortfall', { amount: formatJod(shortfallFils) })}
      </SupportingText>
    </Card>
  );
}

interface FigureProps {
  label: string;
  fils: number;
  align: 'flex-start' | 'flex-end';
}

function Figure({ label, fils, align }: FigureProps) {
  return (
    <Column accessible align={align}>
      <SupportingText variant="caption">{label}</SupportingText>
      <Text variant="heading" isNumeric>
        {formatFils(fils)}
      </Text>
    </Column>
  );
}
