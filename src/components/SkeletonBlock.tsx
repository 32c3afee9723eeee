import { View, type DimensionValue } from 'react-native';

import { Column, Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { t } from '@/i18n';
import { ListSection } from './ListSection';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width, radius = 8 }: SkeletonBlockProps) {
  const backgroundColor = useColors().surfaceElevated;
  return <View style={{ height, width, borderRadius: radius, backgroundColor }} />;
}

/** The shape of a ListSection whose rows have an icon, two lines and an amount. */
export function SkeletonList({ rowCount }: { rowCount: number }) {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListSection>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={12} style={{ paddingHorizontal: 16, paddingVertical: 13 }}>
            <SkeletonBlock width={40} height={40} radius={RADII.field} />
            <Column flex={1} gap={6}>
              <SkeletonBlock width="50%" height={14} />
              <SkeletonBlock width="75%" height={12} />
            </Column>
            <SkeletonBlock width={52} height={14} />
          </Row>
        ))}
      </ListSection>
    </View>
  );
}
