import { Text } from '@/components/Text';
import { Row } from '@/design-system/layout';
import { formatFils } from '@/domain/money/amount';
import { t } from '@/i18n';

/** The amount that the user confirms. It shows even while amounts are hidden. */
export function QuotedTotal({ totalFils }: { totalFils: number }) {
  return (
    <Row accessible wrap align="baseline" justify="center" gap={8} style={{ paddingVertical: 4 }}>
      <Text variant="figure" isNumeric>
        {formatFils(totalFils)}
      </Text>
      <Text weight="medium" color="onSurfaceVariant">
        {t('common.jod')}
      </Text>
    </Row>
  );
}
