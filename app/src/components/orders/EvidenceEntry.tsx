import type { MemberSummary } from '@quadside/core/accounts';
import type { Photo } from '@quadside/core/media';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Avatar } from '../members';
import { PhotoStrip } from '../photos';
import { Column, Divider, Pill, Row, Text } from '../ui';

interface EvidenceEntryProps {
  author: MemberSummary;
  createdAt: string;
  photos: Photo[];
  text?: string;
  tag?: string;
}

/** A party's statement or photos, with the time that the server recorded them. */
export function EvidenceEntry({ author, createdAt, photos, text, tag }: EvidenceEntryProps) {
  const { formatTimestamp } = useCampusFormat();
  return (
    <Column gap="md">
      <Divider />
      <Row gap="sm">
        <Avatar member={author} size={32} />
        <Column grow>
          <Text variant="smallLabel">{author.displayName}</Text>
          <Text variant="caption" color="muted">
            {formatTimestamp(createdAt)}
          </Text>
        </Column>
        {tag ? <Pill label={tag} /> : null}
      </Row>
      {text ? <Text>{text}</Text> : null}
      <PhotoStrip photos={photos} />
    </Column>
  );
}
