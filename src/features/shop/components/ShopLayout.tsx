import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';

interface ShopLayoutProps {
  onBack?: () => void;
  hasOwnScroll?: boolean;
  banner?: ReactNode;
  children: ReactNode;
}

export function ShopLayout({ onBack, banner, ...layoutProps }: ShopLayoutProps) {
  const closeButton = <ToolbarButton icon={X} label={t('common.close')} onPress={navigateBack} />;
  return (
    <ScreenLayout
      {...layoutProps}
      header={
        <>
          <TitleBar title={t('shop.title')} onBack={onBack} actions={closeButton} />
          {banner}
        </>
      }
    />
  );
}
