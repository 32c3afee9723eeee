import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionHeading } from '@/components/ListSection';
import { Text } from '@/components/Text';
import type { Facility } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { useHasLargeText } from '@/design-system/useHasLargeText';
import { t } from '@/i18n';
import { FACILITIES } from '../facilities';

export function FacilityList({ facilities }: { facilities: Facility[] }) {
  const width = useHasLargeText() ? '100%' : '50%';
  const knownFacilities = FACILITIES.filter(({ key }) => facilities.includes(key));
  if (knownFacilities.length === 0) return null;
  return (
    <Column gap={8}>
      <SectionHeading title={t('stores.atThisStore')} />
      <Card>
        <Row wrap style={{ rowGap: 12 }}>
          {knownFacilities.map(({ key, icon }) => (
            <Row key={key} gap={8} style={{ width, paddingEnd: 8 }}>
              <Icon icon={icon} size={18} color="primary" />
              <Text variant="footnote" weight="medium">
                {t(`stores.facilities.${key}`)}
              </Text>
            </Row>
          ))}
        </Row>
      </Card>
    </Column>
  );
}
