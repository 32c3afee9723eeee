import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { getLineName } from '@/components/lines/lineLabels';
import { MsisdnText } from '@/components/MsisdnText';
import { Sheet } from '@/components/Sheet';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Line } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { Column } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { MAX_LINE_COUNT } from '@/domain/lines/lineType';
import { t } from '@/i18n';
import { LineList } from './LineList';

/** The chip of the active line, which opens the line switcher sheet. */
export function LineSwitcher({ activeLine }: { activeLine: Line }) {
  const colors = useColors();
  const lines = useLines();
  const [isOpen, setIsOpen] = useState(false);
  const name = getLineName(activeLine);
  return (
    <>
      <Touchable
        aria-label={t('lines.switchLine', { name })}
        onPress={() => setIsOpen(true)}
        style={{ ...CHIP_STYLE, borderColor: colors.outline, backgroundColor: colors.surface }}
      >
        <LineAvatar type={activeLine.type} size={36} />
        <Column style={{ flexShrink: 1 }}>
          <Text variant="footnote" weight="semibold" numberOfLines={1}>
            {name}
          </Text>
          <MsisdnText msisdn={activeLine.msisdn} variant="caption" color="onSurfaceVariant" />
        </Column>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('lines.title')}
          titleTrailing={
            <SupportingText>
              {t('lines.lineCount', { used: lines.length, max: MAX_LINE_COUNT })}
            </SupportingText>
          }
          onClose={() => setIsOpen(false)}
        >
          <LineList onSelect={() => setIsOpen(false)} onNavigate={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const CHIP_STYLE: ViewStyle = {
  flexDirection: 'row',
  flexShrink: 1,
  alignItems: 'center',
  gap: 8,
  minHeight: 48,
  paddingStart: 5,
  paddingEnd: 12,
  borderWidth: 1,
  borderRadius: RADII.full,
};
