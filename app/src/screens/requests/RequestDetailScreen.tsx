import type { ItemRequest } from '@quadside/core/requests';
import { MemberRow } from '../../components/members';
import { RequestMatches } from '../../components/requests/RequestMatches';
import { RequestTerms } from '../../components/requests/RequestTerms';
import { RespondButton } from '../../components/requests/RespondButton';
import { SafetyButton } from '../../components/safety/SafetyButton';
import {
  Button,
  Card,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  useConfirmAction,
  useToast,
} from '../../components/ui';
import { useCloseRequest, useRequest } from '../../hooks/requests/useRequests';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/requestError';

export function RequestDetailScreen({ navigation, route }: ScreenProps<'RequestDetail'>) {
  const account = useAccount();
  const { formatTimestamp } = useCampusFormat();
  const query = useRequest(route.params.requestId, route.params.request);
  const request = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const isOwner = request?.owner.id === account.id;
  const Actions = isOwner ? OwnerActions : RespondButton;

  return (
    <Screen
      title="Request"
      headerAction={
        request &&
        !isOwner && (
          <SafetyButton
            icon="ellipsis-horizontal"
            target={{ type: 'request', id: request.id }}
            member={request.owner}
            onBlocked={navigation.goBack}
          />
        )
      }
    >
      <ScrollBody
        onRefresh={query.refetch}
        footer={request?.status === 'open' && <Actions request={request} />}
      >
        <QueryView query={query}>
          {(loaded) => (
            <>
              <Card>
                <Text role="heading" variant="title">
                  {loaded.title}
                </Text>
                <RequestTerms request={loaded} />
                {loaded.description !== '' && <Text selectable>{loaded.description}</Text>}
                <Text variant="caption" color="muted">
                  {formatTimestamp(loaded.createdAt)}
                </Text>
              </Card>
              {!isOwner && (
                <RowGroup>
                  <MemberRow
                    member={loaded.owner}
                    onPress={() =>
                      navigation.navigate('MemberProfile', { memberId: loaded.owner.id })
                    }
                  />
                </RowGroup>
              )}
              {isOwner && loaded.status === 'open' && <RequestMatches requestId={loaded.id} />}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function OwnerActions({ request }: { request: ItemRequest }) {
  const navigation = useAppNavigation();
  const confirmAction = useConfirmAction();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const closeRequest = useCloseRequest(request.id);

  function confirmClose() {
    return confirmAction({
      title: 'Close this request?',
      message: 'It leaves the Requests tab and its alerts stop. Your chats about it stay open.',
      confirmLabel: 'Close request',
      cancelLabel: 'Keep it open',
      isDestructive: true,
      onConfirm: () => closeRequest.mutate(undefined, { onError: showError }),
    });
  }

  return (
    <Row gap="sm">
      <Button
        variant="secondary"
        label="Close request"
        isLoading={closeRequest.isPending}
        disabled={!isOnline}
        onPress={confirmClose}
      />
      <Button grow label="Edit" onPress={() => navigation.navigate('RequestForm', { request })} />
    </Row>
  );
}
