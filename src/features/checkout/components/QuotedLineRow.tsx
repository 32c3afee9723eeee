import { LineAvatar } from '@/components/lines/LineAvatar';
import { getLineName } from '@/components/lines/lineLabels';
import { ListItem } from '@/components/ListItem';
import { SkeletonBlock } from '@/components/SkeletonBlock';
import { StatusTag } from '@/components/StatusTag';
import { Text } from '@/components/Text';
import { describeError } from '@/data/api/errors';
import type { Line, Quote } from '@/data/api/schema';
import { Column } from '@/design-system/layout';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { formatFils } from '@/domain/money/amount';
import { localizeText, t } from '@/i18n';

interface QuotedLineRowProps {
  line: Line;
  quote: Quote | undefined;
  /** Why the line is left out. */
  error: Error | null;
}

export function QuotedLineRow({ line, quote, error }: QuotedLineRowProps) {
  const description = quote?.label ? localizeText(quote.label) : formatMsisdn(line.msisdn);
  return (
    <ListItem
      leading={<LineAvatar type={line.type} />}
      title={getLineName(line)}
      subtitle={error ? describeError(error) : description}
      trailing={
        !error && (
          <Column align="flex-end" gap={2}>
            {quote ? (
              <Text weight="semibold" isNumeric>
                {formatFils(quote.totalFils)}
              </Text>
            ) : (
              <SkeletonBlock width={56} height={22} />
            )}
            {line.overdue && <StatusTag tone="error" label={t('bills.statuses.overdue')} />}
          </Column>
        )
      }
    />
  );
}
