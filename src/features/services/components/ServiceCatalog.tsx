import { ListSection } from '@/components/ListSection';
import type { Line } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { t } from '@/i18n';
import { confirmServiceChange } from '../confirmServiceChange';
import { listCategories, type ServiceEntry } from '../serviceEntries';
import { ServiceControl } from './ServiceControl';
import { ServiceItem } from './ServiceItem';

interface ServiceCatalogProps {
  line: Line;
  entries: ServiceEntry[];
  onOpen: (serviceId: string) => void;
}

export function ServiceCatalog({ line, entries, onOpen }: ServiceCatalogProps) {
  return listCategories(entries).map(category => (
    <ListSection key={category} title={t(`services.categories.${category}`)}>
      {entries
        .filter(entry => entry.category === category)
        .map(entry => (
          <Row key={entry.serviceId} style={{ paddingEnd: 16 }}>
            <Column flex={1} style={{ marginEnd: -4 }}>
              <ServiceItem entry={entry} onPress={() => onOpen(entry.serviceId)} />
            </Column>
            <ServiceControl entry={entry} onPress={() => confirmServiceChange(line, entry)} />
          </Row>
        ))}
    </ListSection>
  ));
}
