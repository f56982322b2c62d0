import { Button } from './Button';

/** The main action in the header of a tab that lists posts. */
export function PostButton({ onPress }: { onPress(): void }) {
  return <Button isCompact variant="accent" icon="add" label="Post" onPress={onPress} />;
}
