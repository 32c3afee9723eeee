import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Languages from 'lucide-react-native/icons/languages';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { GradientSurface } from '@/components/GradientSurface';
import { LogoMark } from '@/components/LogoMark';
import { Text } from '@/components/Text';
import { changeLanguage } from '@/data/language';
import { Column, Row } from '@/design-system/layout';
import { useDevice } from '@/device/adapters';
import { getLanguage, t } from '@/i18n';

export function SignInHero() {
  const { layoutDirection } = useDevice();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <GradientSurface
      ringsSize={400}
      style={{
        paddingTop: Math.max(insets.top, 12) + 8,
        paddingHorizontal: 16,
        paddingBottom: 40,
        borderBottomLeftRadius: 32,
        borderBottomRightRadius: 32,
      }}
    >
      {isFocused && <StatusBar style="light" />}
      <Row justify="flex-end">
        <Button
          isCompact
          variant="secondaryOnGradient"
          icon={Languages}
          label={t('auth.otherLanguage')}
          onPress={() => changeLanguage(getLanguage() === 'ar' ? 'en' : 'ar', layoutDirection)}
        />
      </Row>
      <Column gap={8} align="flex-start" style={{ paddingHorizontal: 8, paddingTop: 8 }}>
        <LogoMark height={56} />
        <Text role="heading" variant="display" color="onGradient" style={{ marginTop: 16 }}>
          {t('auth.headline')}
        </Text>
        <Text color="onGradientVariant">{t('auth.tagline')}</Text>
      </Column>
    </GradientSurface>
  );
}
