import { radius } from '../../theme';
import { Row, Skeleton, SkeletonBlock } from '../ui';

const BUBBLE_WIDTHS = ['58%', '44%', '70%', '36%'] as const;

export function ChatSkeleton() {
  return (
    <Skeleton>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Row key={width} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width={width} height={44} borderRadius={radius.card} />
        </Row>
      ))}
    </Skeleton>
  );
}
