import type { ItemRequest } from '@quadside/core/requests';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Avatar } from '../members';
import { Card, Column, Divider, Row, Text, Touchable } from '../ui';
import { RequestTerms } from './RequestTerms';
import { RespondButton } from './RespondButton';

export function RequestCard({ request }: { request: ItemRequest }) {
  const navigation = useAppNavigation();
  const { formatDay } = useCampusFormat();
  const isOwner = useAccount().id === request.owner.id;
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id, request })}
      >
        <Column gap="sm">
          <Text variant="heading">{request.title}</Text>
          {request.description !== '' && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {request.description}
            </Text>
          )}
          <RequestTerms request={request} />
        </Column>
      </Touchable>
      <Divider />
      <Row gap="sm">
        <Avatar member={request.owner} size={36} />
        <Column grow>
          <Text variant="smallLabel" numberOfLines={1}>
            {isOwner ? 'You' : request.owner.displayName}
          </Text>
          <Text variant="caption" color="muted">
            {formatDay(request.createdAt)}
          </Text>
        </Column>
        {!isOwner && <RespondButton request={request} isCompact />}
      </Row>
    </Card>
  );
}
