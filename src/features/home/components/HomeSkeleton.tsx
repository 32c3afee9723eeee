import { SkeletonBlock, SkeletonList } from '@/components/SkeletonBlock';
import { RADII } from '@/design-system/metrics';

export function HomeSkeleton() {
  return (
    <>
      <SkeletonBlock height={190} radius={RADII.sheet} />
      <SkeletonBlock height={182} radius={RADII.card} />
      <SkeletonBlock width={96} height={22} />
      <SkeletonBlock height={74} radius={RADII.card} />
      <SkeletonBlock width={128} height={22} />
      <SkeletonList rowCount={2} />
    </>
  );
}
