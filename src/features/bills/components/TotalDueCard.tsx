import { router } from 'expo-router';

import { AmountText } from '@/components/AmountText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { getLineName } from '@/components/lines/lineLabels';
import { StatusTag } from '@/components/StatusTag';
import { SupportingText, Text } from '@/components/Text';
import { useLines } from '@/data/queries/home';
import { Column, Row } from '@/design-system/layout';
import { useHasLargeText } from '@/design-system/useHasLargeText';
import { sumField } from '@/domain/invoices/amounts';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';

interface TotalDueCardProps {
  /** Called before the payment screen opens. */
  onNavigate?: () => void;
}

/** The amount due across all lines. It renders nothing for a single line, or when nothing is due. */
export function TotalDueCard({ onNavigate }: TotalDueCardProps) {
  const hasLargeText = useHasLargeText();
  const lines = useLines();
  const dueLines = lines.filter(line => line.amountDueFils > 0);
  if (lines.length < 2 || dueLines.length === 0) return null;

  const onlyDueLine = dueLines.length === 1 ? dueLines[0] : undefined;
  const scope = onlyDueLine
    ? getLineName(onlyDueLine)
    : t('bills.payAll.lineCount', { count: dueLines.length });
  const isOverdue = dueLines.some(line => line.overdue);

  function openPayment() {
    onNavigate?.();
    router.navigate(onlyDueLine ? `/pay-bill?lineId=${onlyDueLine.id}` : '/pay-all');
  }

  return (
    <Card style={{ paddingVertical: 12 }}>
      <Row wrap={hasLargeText} gap={12}>
        <Column accessible flex={1} style={{ flexBasis: hasLargeText ? '100%' : 0 }}>
          <SupportingText>{joinParts(t('bills.totalDue'), scope)}</SupportingText>
          <Row wrap style={{ columnGap: 8 }}>
            <Text variant="title">
              <AmountText
                fils={sumField(dueLines, 'amountDueFils')}
                variant="title"
                weight="bold"
              />
              {`\u00a0${t('common.jod')}`}
            </Text>
            {isOverdue && <StatusTag tone="error" label={t('home.overdue')} />}
            {!isOverdue && dueLines.some(line => line.partPaid) && (
              <StatusTag tone="warning" label={t('home.partPaid')} />
            )}
          </Row>
        </Column>
        <Button
          isCompact
          label={t(onlyDueLine ? 'bills.pay' : 'bills.payAll.title')}
          requiresConnection
          onPress={openPayment}
        />
      </Row>
    </Card>
  );
}
