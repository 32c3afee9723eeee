import { SkeletonBlock } from '@/components/SkeletonBlock';
import { Text } from '@/components/Text';
import type { Line } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { LineSwitcher } from '@/features/lines';
import { InboxButton } from '@/features/notifications';
import { t } from '@/i18n';

export function HomeHeader({ line, isLoading }: { line: Line | undefined; isLoading: boolean }) {
  return (
    <Row justify="space-between" gap={12} style={{ minHeight: 48 }}>
      {line && <LineSwitcher activeLine={line} />}
      {isLoading && <SkeletonBlock width={164} height={48} radius={RADII.full} />}
      {!line && !isLoading && (
        <Text role="heading" variant="display">
          {t('shell.appName')}
        </Text>
      )}
      <InboxButton />
    </Row>
  );
}
