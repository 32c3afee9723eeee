import { router } from 'expo-router';

import { useAmountMask } from '@/components/AmountText';
import { GradientSurface } from '@/components/GradientSurface';
import { Icon } from '@/components/Icon';
import { showOfflineSnackbar } from '@/components/Snackbar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/data/connectivity';
import { Column, Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { ACTION_REGISTRY } from '@/navigation/actions';
import type { CommandDescription } from '../describeCommand';

/** An answer, or a payment that opens its filled form. */
export function CommandCard({
  command,
  onOpen,
}: {
  command: CommandDescription;
  onOpen: () => void;
}) {
  const backgroundColor = useColors().gradientOverlay;
  const isOnline = useIsOnline();
  const maskAmounts = useAmountMask();
  const { icon, route, requiresConnection } = ACTION_REGISTRY[command.actionKey];

  function openCommand() {
    onOpen();
    if (requiresConnection && !isOnline) showOfflineSnackbar();
    else router.push({ pathname: route, params: command.params });
  }

  return (
    <Touchable onPress={openCommand}>
      <GradientSurface ringsSize={190} style={{ padding: 16, borderRadius: RADII.card }}>
        <Row gap={12}>
          <Column style={{ padding: 10, borderRadius: RADII.field, backgroundColor }}>
            <Icon icon={icon} color="onGradient" />
          </Column>
          <Column flex={1}>
            <Text variant="title" color="onGradient">
              {maskAmounts(command.title)}
            </Text>
            <Text variant="footnote" color="onGradientVariant">
              {command.subtitle}
            </Text>
          </Column>
        </Row>
      </GradientSurface>
    </Touchable>
  );
}
