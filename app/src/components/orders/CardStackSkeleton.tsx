import { radius } from '../../theme';
import { ScrollBody, Skeleton, SkeletonBlock } from '../ui';

/** The loading state of a screen that is a stack of cards of the given `heights`. */
export function CardStackSkeleton({ heights }: { heights: number[] }) {
  return (
    <ScrollBody>
      <Skeleton>
        {heights.map((height, index) => (
          <SkeletonBlock key={index} height={height} borderRadius={radius.card} />
        ))}
      </Skeleton>
    </ScrollBody>
  );
}
