import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Row } from '@/design-system/layout';
import { MIN_TOUCH_SIZE } from '@/design-system/metrics';
import { isRtl, t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { Text } from './Text';
import { ToolbarButton } from './ToolbarButton';

interface TitleBarProps {
  title?: string;
  /** A tab has a large title and no leading button. */
  kind?: 'back' | 'close' | 'tab';
  onBack?: () => void;
  /** ToolbarButtons. */
  actions?: ReactNode;
}

export function TitleBar({ title, kind = 'back', onBack = navigateBack, actions }: TitleBarProps) {
  return (
    <Row gap={12} style={{ minHeight: MIN_TOUCH_SIZE }}>
      {kind === 'back' && <BackButton onPress={onBack} />}
      {kind === 'close' && <ToolbarButton icon={X} label={t('common.close')} onPress={onBack} />}
      <Row flex={1}>
        {title !== undefined && (
          <Text role="heading" variant={kind === 'tab' ? 'display' : 'title'} numberOfLines={2}>
            {title}
          </Text>
        )}
      </Row>
      <Row gap={8}>{actions}</Row>
    </Row>
  );
}

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }) {
  return (
    <ToolbarButton
      icon={isRtl() ? ChevronRight : ChevronLeft}
      label={t('common.back')}
      onPress={onPress}
    />
  );
}
