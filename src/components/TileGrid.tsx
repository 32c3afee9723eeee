import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/design-system/colors';
import { Column, Row } from '@/design-system/layout';
import { useHasLargeText } from '@/design-system/useHasLargeText';
import { Card } from './Card';
import { SectionHeading } from './ListSection';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { Touchable } from './Touchable';

interface Tile {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

/** Tiles under a heading, in two columns, or in one with large text. */
export function TileGrid({ title, tiles }: { title: string; tiles: Tile[] }) {
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  return (
    <Column gap={8}>
      <SectionHeading title={title} />
      <Row wrap align="stretch" gap={8}>
        {tiles.map(({ label, icon, tone, onPress }) => (
          <Touchable key={label} onPress={onPress} style={{ flexGrow: 1, flexBasis }}>
            <Card isFlush style={{ flexGrow: 1, justifyContent: 'center' }}>
              <Row gap={8} style={{ padding: 10 }}>
                <TintedIcon icon={icon} tone={tone} size={36} />
                <Text weight="medium">{label}</Text>
              </Row>
            </Card>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
