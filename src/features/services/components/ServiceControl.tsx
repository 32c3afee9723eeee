import type { ViewStyle } from 'react-native';
import { SwitchTrack } from '@/components/SwitchItem';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/data/connectivity';
import { isServicePending } from '@/data/queries/lineDetail';
import { Row } from '@/design-system/layout';
import { MIN_TOUCH_SIZE, RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { localizeText, t } from '@/i18n';
import { getAvailableChange, type ServiceEntry } from '../serviceEntries';
import { ServiceStateTag } from './ServiceStateTag';

/** A service's switch or Buy button, or its state while the operator has not confirmed. */
export function ServiceControl({ entry, onPress }: { entry: ServiceEntry; onPress: () => void }) {
  const colors = useColors();
  const isOnline = useIsOnline();
  if (isServicePending(entry)) return <ServiceStateTag state={entry.state} />;

  const name = localizeText(entry.name);
  const style: ViewStyle = {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    opacity: isOnline ? 1 : 0.5,
  };

  if (getAvailableChange(entry) === 'buy') {
    return (
      <Touchable aria-label={t('services.buyNamed', { name })} style={style} onPress={onPress}>
        <Row
          style={{
            paddingHorizontal: 14,
            paddingVertical: 6,
            borderRadius: RADII.full,
            backgroundColor: colors.primaryContainer,
          }}
        >
          <Text variant="footnote" weight="semibold" color="primary">
            {t('services.changes.buy')}
          </Text>
        </Row>
      </Touchable>
    );
  }

  const isOn = entry.state === 'active';
  return (
    <Touchable role="switch" aria-label={name} aria-checked={isOn} style={style} onPress={onPress}>
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}
