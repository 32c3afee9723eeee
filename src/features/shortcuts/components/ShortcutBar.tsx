import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/Icon';
import { SectionHeading } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/data/connectivity';
import { Column, Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import type { LineType } from '@/domain/lines/lineType';
import { t } from '@/i18n';
import { ACTION_REGISTRY, appliesToLineType, type ActionKey } from '@/navigation/actions';
import { useOpenAction } from '@/navigation/useOpenAction';

const DEFAULT_SHORTCUTS: ActionKey[] = ['recharge', 'redeem_voucher', 'add_line', 'view_lines'];

export function ShortcutBar({ lineType }: { lineType: LineType }) {
  const openAction = useOpenAction();
  const isOnline = useIsOnline();
  return (
    <Column gap={8}>
      <SectionHeading title={t('home.shortcuts')} />
      <Row role="toolbar" aria-label={t('home.shortcuts')} align="flex-start">
        {DEFAULT_SHORTCUTS.filter(key => appliesToLineType(key, lineType)).map(key => {
          const { icon, requiresConnection } = ACTION_REGISTRY[key];
          return (
            <Touchable
              key={key}
              onPress={() => openAction(key)}
              style={{ width: '16.66%', alignItems: 'center', gap: 6 }}
            >
              <View style={styles.tile}>
                <Icon
                  icon={icon}
                  size={22}
                  color={requiresConnection && !isOnline ? 'onSurfaceVariant' : 'primary'}
                />
              </View>
              <Text variant="caption" weight="medium" isCentered>
                {t(`actions.${key}.label`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create(theme => ({
  tile: {
    width: '88%',
    maxWidth: 56,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
}));
