import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { GradientSurface } from '@/components/GradientSurface';
import { Icon } from '@/components/Icon';
import { SupportingText, Text } from '@/components/Text';
import { useSessionStore } from '@/data/session';
import { Column, Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';

export function SignedInUserCard() {
  const email = useSessionStore(state => state.session?.user.authSubject ?? '');
  return (
    <GradientSurface ringsSize={180} style={{ padding: 16, borderRadius: RADII.card }}>
      <Row accessible gap={12}>
        <View style={styles.avatar}>
          <Icon icon={UserRound} color="onGradient" />
        </View>
        <Column flex={1}>
          <SupportingText color="onGradientVariant">{t('settings.signedInAs')}</SupportingText>
          <Text weight="semibold" color="onGradient" numberOfLines={1} ellipsizeMode="middle">
            {isolateLtr(email)}
          </Text>
        </Column>
      </Row>
    </GradientSurface>
  );
}

const styles = StyleSheet.create(theme => ({
  avatar: { padding: 10, borderRadius: RADII.full, backgroundColor: theme.colors.gradientOverlay },
}));
