import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { DisclosureIcon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import type { LineService, LineType } from '@/data/api/schema';
import { useServicesQuery } from '@/data/queries/catalog';
import { isServicePending } from '@/data/queries/lineDetail';
import { t } from '@/i18n';
import { isSubscribed, listServiceEntries } from '../serviceEntries';
import { ServiceItem } from './ServiceItem';
import { ServiceStateTag } from './ServiceStateTag';

interface ActiveServicesProps {
  lineType: LineType;
  lineServices: LineService[];
}

export function ActiveServices({ lineType, lineServices }: ActiveServicesProps) {
  const catalog = useServicesQuery().data ?? [];
  const entries = listServiceEntries(catalog, lineServices, lineType).filter(isSubscribed);
  return (
    <ListSection
      title={t('services.activeTitle')}
      trailing={
        <LinkButton label={t('services.manage')} onPress={() => router.navigate('/services')} />
      }
    >
      {entries.length === 0 && (
        <ListItem
          leading={<TintedIcon icon={Layers} tone="neutral" />}
          title={t('services.noActiveTitle')}
          subtitle={t('services.noActiveMessage')}
        />
      )}
      {entries.map(entry => (
        <ServiceItem
          key={entry.serviceId}
          entry={entry}
          showsRenewal={entry.state === 'active'}
          trailing={
            isServicePending(entry) ? <ServiceStateTag state={entry.state} /> : <DisclosureIcon />
          }
          onPress={() =>
            router.navigate({ pathname: '/services', params: { service: entry.serviceId } })
          }
        />
      ))}
    </ListSection>
  );
}
