import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ListSection } from '@/components/ListSection';
import { SupportingText, Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { STATUS_ICONS } from '@/components/transactions/transactionLabels';
import type { Transaction } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { formatRecentTime } from '@/i18n/dates';
import { listTimelineSteps, type TimelineStep } from '../timelineSteps';

export function StatusTimeline({ transaction }: { transaction: Transaction }) {
  const steps = listTimelineSteps(transaction);
  return (
    <ListSection>
      <Column role="list" style={{ padding: 16 }}>
        {steps.map((step, index) => (
          <TimelineItem key={step.title} step={step} isLast={index === steps.length - 1} />
        ))}
      </Column>
    </ListSection>
  );
}

function TimelineItem({ step, isLast }: { step: TimelineStep; isLast: boolean }) {
  return (
    <Row accessible role="listitem" align="stretch" gap={12}>
      <Column align="center">
        <TintedIcon size={28} {...STATUS_ICONS[step.status]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column flex={1} style={{ paddingTop: 3, paddingBottom: isLast ? 0 : 18 }}>
        <Row wrap justify="space-between" style={{ columnGap: 12 }}>
          <Text weight="medium">{step.title}</Text>
          {step.time !== undefined && (
            <SupportingText>{formatRecentTime(step.time)}</SupportingText>
          )}
        </Row>
        {step.message !== undefined && <SupportingText>{step.message}</SupportingText>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create(theme => ({
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: theme.colors.outline },
}));
