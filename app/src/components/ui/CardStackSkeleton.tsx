import { radius } from '../../theme';
import { ScrollBody } from './Screen';
import { Skeleton, SkeletonBlock } from './Skeleton';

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
