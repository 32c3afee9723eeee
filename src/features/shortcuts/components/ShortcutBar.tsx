import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { SectionHeading } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/data/connectivity';
import { Column, Row } from '@/design-system/layout';
import { RADII, SCREEN_PADDING } from '@/design-system/metrics';
import { t } from '@/i18n';
import { ACTION_REGISTRY, type ActionKey } from '@/navigation/actions';
import { useOpenAction } from '@/navigation/useOpenAction';
import { getColumnCount } from '../barLayout';
import { useShortcutKeys } from '../hooks/useShortcutKeys';

export function ShortcutBar() {
  const actionKeys = useShortcutKeys();
  const openAction = useOpenAction();
  const { width, fontScale } = useWindowDimensions();
  const labels = actionKeys.map(key => t(`actions.${key}.label`));
  const columnCount = getColumnCount(labels, width - 2 * SCREEN_PADDING, fontScale);
  const openEditor = () => openAction('edit_shortcuts');

  return (
    <Column gap={8}>
      <SectionHeading
        title={t('home.shortcuts')}
        trailing={<LinkButton label={t('common.edit')} onPress={openEditor} />}
      />
      {actionKeys.length === 0 ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('shortcuts.addShortcuts')}
          onPress={openEditor}
        />
      ) : (
        <Row
          role="toolbar"
          aria-label={t('home.shortcuts')}
          align="flex-start"
          wrap
          style={{ rowGap: 10 }}
        >
          {actionKeys.map(key => (
            <ShortcutTile key={key} actionKey={key} columnCount={columnCount} />
          ))}
        </Row>
      )}
    </Column>
  );
}

function ShortcutTile({ actionKey, columnCount }: { actionKey: ActionKey; columnCount: number }) {
  const openAction = useOpenAction();
  const isOnline = useIsOnline();
  const { icon, requiresConnection } = ACTION_REGISTRY[actionKey];
  return (
    <Touchable
      onPress={() => openAction(actionKey)}
      // The widths sum to less than 100%, so that rounding cannot wrap the last column.
      style={{ width: `${99.9 / columnCount}%`, alignItems: 'center', gap: 6 }}
    >
      <View style={styles.tile}>
        <Icon
          icon={icon}
          size={22}
          color={requiresConnection && !isOnline ? 'onSurfaceVariant' : 'primary'}
        />
      </View>
      <Text variant="caption" weight="medium" isCentered>
        {t(`actions.${actionKey}.label`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create(theme => ({
  tile: {
    alignSelf: 'stretch',
    height: 52,
    marginHorizontal: 3.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
}));
