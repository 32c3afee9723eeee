import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { SkeletonList } from '@/components/SkeletonBlock';
import { showSnackbar } from '@/components/Snackbar';
import { TintedIcon } from '@/components/TintedIcon';
import { ReferenceRow } from '@/components/transactions/ReferenceRow';
import { useConfigurationQuery } from '@/data/queries/configuration';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';

interface ReportProblemSheetProps {
  /** A transaction's reference or an invoice's number. */
  reference: string;
  /** One line that identifies the transaction or invoice in the email. */
  summary?: string;
  onClose: () => void;
}

export function ReportProblemSheet({ reference, summary = '', onClose }: ReportProblemSheetProps) {
  const configurationQuery = useConfigurationQuery();
  const subject = encodeURIComponent(t('history.report.emailSubject', { reference }));
  const body = encodeURIComponent(t('history.report.emailBody', { reference, summary }));
  return (
    <Sheet title={t('history.report.title')} subtitle={t('history.report.hint')} onClose={onClose}>
      <ListSection>
        <ReferenceRow reference={reference} />
      </ListSection>
      <QueryContent query={configurationQuery} skeleton={<SkeletonList rowCount={2} />}>
        {({ supportPhone, supportEmail }) => (
          <ListSection>
            <ListItem
              leading={<TintedIcon icon={Phone} />}
              title={t('history.report.call')}
              subtitle={isolateLtr(supportPhone)}
              trailing={<DisclosureIcon />}
              onPress={() => openContactUrl(`tel:${supportPhone.replace(/\s/g, '')}`)}
            />
            <ListItem
              leading={<TintedIcon icon={Mail} tone="info" />}
              title={t('history.report.email')}
              subtitle={isolateLtr(supportEmail)}
              trailing={<DisclosureIcon />}
              onPress={() =>
                openContactUrl(`mailto:${supportEmail}?subject=${subject}&body=${body}`)
              }
            />
          </ListSection>
        )}
      </QueryContent>
    </Sheet>
  );
}

function openContactUrl(url: string) {
  Linking.openURL(url).catch(() => showSnackbar(t('history.report.noApp')));
}
