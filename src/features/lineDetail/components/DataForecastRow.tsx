import ChartColumn from 'lucide-react-native/icons/chart-column';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { DisclosureIcon, Icon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { SupportingText } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Line } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { MIN_TOUCH_SIZE } from '@/design-system/metrics';
import { useDataForecast } from '../hooks/useDataForecast';

/** The last row of Home's units card. */
export function DataForecastRow({ line, onPress }: { line: Line; onPress: () => void }) {
  const { isKnown, needsData, message, action } = useDataForecast(line);
  const color = needsData ? 'warning' : 'onSurfaceVariant';
  return (
    <Row gap={12} style={{ paddingHorizontal: 16 }}>
      <Touchable onPress={() => onPress()} style={{ flex: 1 }}>
        <Row gap={8} style={{ minHeight: MIN_TOUCH_SIZE, paddingVertical: 8 }}>
          <Icon icon={isKnown ? TrendingDown : ChartColumn} size={16} color={color} />
          <SupportingText color={color} style={{ flex: 1 }}>
            {message}
          </SupportingText>
          {!action && <DisclosureIcon />}
        </Row>
      </Touchable>
      {action && <LinkButton {...action} />}
    </Row>
  );
}
