import { Card } from '@/components/Card';
import { SkeletonBlock, SkeletonList } from '@/components/SkeletonBlock';
import { Column } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';

export function OverviewSkeleton() {
  return (
    <>
      <Card>
        <SkeletonBlock width="40%" height={18} />
        <SkeletonBlock width="50%" height={32} />
        <SkeletonBlock height={102} />
      </Card>
      <SkeletonBlock height={52} radius={RADII.full} />
      <SkeletonBlock width={56} height={22} />
      <SkeletonList rowCount={3} />
    </>
  );
}

/** A large amount above two lists. */
export function AmountSkeleton() {
  return (
    <>
      <Column align="center" gap={8} style={{ paddingVertical: 8 }}>
        <SkeletonBlock width={132} height={22} radius={RADII.full} />
        <SkeletonBlock width={184} height={44} />
        <SkeletonBlock width={240} height={20} />
      </Column>
      {[2, 4].map(rowCount => (
        <Column key={rowCount} gap={12}>
          <SkeletonBlock width="50%" height={22} />
          <SkeletonList rowCount={rowCount} />
        </Column>
      ))}
    </>
  );
}
