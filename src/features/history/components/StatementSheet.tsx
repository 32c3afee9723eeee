import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useShareDocument } from '@/components/documents/useShareDocument';
import { ListSection } from '@/components/ListSection';
import { RadioItem } from '@/components/RadioItem';
import { Sheet } from '@/components/Sheet';
import { SupportingText } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { ValueRow } from '@/components/ValueRow';
import { useLines } from '@/data/queries/home';
import { useTransactionSummaryQuery } from '@/data/queries/transactions';
import { groupThousands } from '@/domain/text/digits';
import { t } from '@/i18n';
import type { HistoryFilter } from '../hooks/useHistoryFilter';
import { formatDateRange } from '../periodLabels';
import { buildStatementRequest, loadCsvStatement, loadPdfStatement } from '../statement';

// The phone lays out a PDF in a web view, whose memory grows with the row count.
const MAX_PDF_ROW_COUNT = 2000;

const FORMATS = [
  { name: 'pdf', icon: FileText, tone: 'info', loadStatement: loadPdfStatement },
  { name: 'csv', icon: FileSpreadsheet, tone: 'primary', loadStatement: loadCsvStatement },
] as const;

type Format = (typeof FORMATS)[number];

interface StatementSheetProps {
  historyFilter: HistoryFilter;
  onClose: () => void;
}

export function StatementSheet({ historyFilter, onClose }: StatementSheetProps) {
  const [format, setFormat] = useState<Format>(FORMATS[0]);
  const request = buildStatementRequest(historyFilter, useLines());
  const rowCount = useTransactionSummaryQuery(request.filter).data?.transactionCount;
  const { shareDocument, isSharing } = useShareDocument(() => format.loadStatement(request));
  const issue = describeIssue(format, rowCount);
  return (
    <Sheet
      title={t('history.statement.title')}
      subtitle={formatDateRange(request.filter)}
      onClose={onClose}
    >
      <ListSection>
        {request.filterRows.map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
        <ValueRow
          label={t('history.totals.count')}
          value={rowCount === undefined ? '–' : groupThousands(rowCount)}
        />
      </ListSection>
      <ListSection>
        {FORMATS.map(option => (
          <RadioItem
            key={option.name}
            leading={<TintedIcon icon={option.icon} tone={option.tone} />}
            title={t(`history.statement.formats.${option.name}`)}
            subtitle={t(`history.statement.formatHints.${option.name}`)}
            isSelected={option === format}
            onSelect={() => setFormat(option)}
          />
        ))}
      </ListSection>
      {issue !== undefined && <Banner tone="warning" message={issue} />}
      {request.filter.from !== historyFilter.filter.from && (
        <SupportingText style={{ paddingHorizontal: 4 }}>
          {t('history.statement.limited')}
        </SupportingText>
      )}
      <Button
        icon={Share}
        label={t('history.statement.share')}
        isDisabled={issue !== undefined}
        isLoading={isSharing}
        requiresConnection
        onPress={shareDocument}
      />
    </Sheet>
  );
}

function describeIssue(format: Format, rowCount: number | undefined): string | undefined {
  if (rowCount === 0) return t('history.statement.empty');
  if (format.name === 'pdf' && rowCount !== undefined && rowCount > MAX_PDF_ROW_COUNT) {
    return t('history.statement.tooLong', { max: groupThousands(MAX_PDF_ROW_COUNT) });
  }
  return undefined;
}
