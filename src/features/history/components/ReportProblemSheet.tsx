import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { SupportContacts } from '@/components/SupportContacts';
import { ReferenceRow } from '@/components/transactions/ReferenceRow';
import { t } from '@/i18n';

interface ReportProblemSheetProps {
  /** A transaction's reference or an invoice's number. */
  reference: string;
  /** One line that identifies the transaction or invoice in the email. */
  summary?: string;
  onClose: () => void;
}

export function ReportProblemSheet({ reference, summary = '', onClose }: ReportProblemSheetProps) {
  return (
    <Sheet title={t('history.report.title')} subtitle={t('history.report.hint')} onClose={onClose}>
      <ListSection>
        <ReferenceRow reference={reference} />
      </ListSection>
      <SupportContacts
        emailSubject={t('history.report.emailSubject', { reference })}
        emailBody={t('history.report.emailBody', { reference, summary })}
      />
    </Sheet>
  );
}
