import { radius } from '../../../theme';
import { Skeleton, SkeletonBlock } from '../../ui';

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={240} borderRadius={radius.card} />
      <SkeletonBlock width="80%" height={22} />
      <SkeletonBlock width="35%" height={28} />
      <SkeletonBlock height={76} borderRadius={radius.card} />
    </Skeleton>
  );
}

export function CalendarSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="45%" height={22} />
      <SkeletonBlock height={268} borderRadius={radius.tile} />
    </Skeleton>
  );
}
