import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { Card, Divider } from '@/components/Card';
import { ColumnChart } from '@/components/ColumnChart';
import { describeUnitQuantity } from '@/components/lines/unitLabels';
import { ListItem } from '@/components/ListItem';
import { SupportingText, Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import type { DailyUsage } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatRecentDay, formatWithPattern } from '@/i18n/dates';
import { formatDataSize } from '@/i18n/quantities';

export function UsageCard({ dailyUsage }: { dailyUsage: DailyUsage[] }) {
  const [selectedDate, selectDate] = useState<string>();
  const selectedDay = dailyUsage.find(day => day.date === selectedDate) ?? dailyUsage.at(-1);
  const days = t('units.days', { count: dailyUsage.length });
  const hasUsage = dailyUsage.some(day => day.dataMB + day.minutes + day.sms > 0);

  if (!selectedDay || !hasUsage) {
    return (
      <Card isFlush>
        <ListItem
          leading={<TintedIcon icon={ChartColumn} tone="neutral" />}
          title={t('lineDetail.noUsageTitle', { days })}
          subtitle={t('lineDetail.noUsageMessage')}
        />
      </Card>
    );
  }

  return (
    <Card>
      <Row wrap justify="space-between" style={{ columnGap: 12 }}>
        <SupportingText role="heading">{t('lineDetail.usageTitle', { days })}</SupportingText>
        <Text weight="semibold">
          {formatDataSize(dailyUsage.reduce((totalMB, day) => totalMB + day.dataMB, 0))}
        </Text>
      </Row>
      <ColumnChart
        columns={dailyUsage.map(day => ({
          key: day.date,
          segments: [{ value: day.dataMB, tone: 'info' }],
          axisLabel: formatWithPattern(day.date, 'D'),
          description: `${formatRecentDay(day.date)}: ${describeUsage(day)}`,
        }))}
        selectedKey={selectedDay.date}
        onSelect={selectDate}
      />
      <Divider />
      <Row accessible wrap justify="space-between" style={{ columnGap: 12 }}>
        <Text variant="footnote" weight="semibold">
          {formatRecentDay(selectedDay.date)}
        </Text>
        <SupportingText>{describeUsage(selectedDay)}</SupportingText>
      </Row>
    </Card>
  );
}

function describeUsage(day: DailyUsage): string {
  return joinParts(
    describeUnitQuantity('data', day.dataMB),
    describeUnitQuantity('minutes', day.minutes),
    describeUnitQuantity('sms', day.sms),
  );
}
