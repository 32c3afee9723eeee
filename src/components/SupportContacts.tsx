import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import { useConfigurationQuery } from '@/data/queries/configuration';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { DisclosureIcon } from './Icon';
import { ListItem } from './ListItem';
import { ListSection } from './ListSection';
import { openExternalUrl } from './openExternalUrl';
import { QueryContent } from './QueryContent';
import { SkeletonList } from './SkeletonBlock';
import { TintedIcon } from './TintedIcon';

interface SupportContactsProps {
  emailSubject?: string;
  emailBody?: string;
}

/** Rows that call and email the operator's support. */
export function SupportContacts({ emailSubject = '', emailBody = '' }: SupportContactsProps) {
  const configurationQuery = useConfigurationQuery();
  const draft = `subject=${encodeURIComponent(emailSubject)}&body=${encodeURIComponent(emailBody)}`;
  return (
    <QueryContent query={configurationQuery} skeleton={<SkeletonList rowCount={2} />}>
      {({ supportPhone, supportEmail }) => (
        <ListSection>
          <ListItem
            leading={<TintedIcon icon={Phone} />}
            title={t('help.callSupport')}
            subtitle={isolateLtr(supportPhone)}
            trailing={<DisclosureIcon />}
            onPress={() => openExternalUrl(`tel:${supportPhone.replace(/\s/g, '')}`)}
          />
          <ListItem
            leading={<TintedIcon icon={Mail} tone="info" />}
            title={t('help.emailSupport')}
            subtitle={isolateLtr(supportEmail)}
            trailing={<DisclosureIcon />}
            onPress={() => openExternalUrl(`mailto:${supportEmail}?${draft}`)}
          />
        </ListSection>
      )}
    </QueryContent>
  );
}
