import type { HousingCard } from '@quadside/core/housing';
import { useDeleteHousing, useSetHousingStatus } from '../../hooks/housing/useHousingMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button, Card, Divider, IconButton, Pill, Row, useConfirmAction } from '../ui';
import { HousingSummary } from './HousingSummary';
import { STATUS_APPEARANCE } from './statusAppearance';

/** One of the member's own posts, with its status and the owner's actions. */
export function OwnHousingCard({ card }: { card: HousingCard }) {
  const { id: housingId, address, status } = card;
  const navigation = useAppNavigation();
  const confirmAction = useConfirmAction();

  const isOnline = useIsOnline();
  const statusChange = useSetHousingStatus(housingId);
  const deletion = useDeleteHousing(housingId);
  const { label, tone } = STATUS_APPEARANCE[status];
  const isTaken = status === 'taken';

  function confirmDeletion() {
    return confirmAction({
      title: 'Delete this place?',
      message: `${address} and its photos will be removed. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <Card>
      <HousingSummary card={card} />
      <Divider />
      <Row wrap gap="xs" justify="space-between">
        <Pill label={label} tone={tone} />
        <Row gap="xs">
          {(status === 'active' || isTaken) && (
            <Button
              isCompact
              variant="tinted"
              label={isTaken ? 'Relist' : 'Mark taken'}
              isLoading={statusChange.isPending}
              disabled={!isOnline}
              onPress={() => statusChange.mutate(isTaken ? 'active' : 'taken')}
            />
          )}
          {status !== 'hidden' && (
            <IconButton
              icon="create-outline"
              label={`Edit ${address}`}
              onPress={() => navigation.navigate('HousingForm', { housingId })}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="danger"
            label={`Delete ${address}`}
            disabled={!isOnline || deletion.isPending}
            onPress={confirmDeletion}
          />
        </Row>
      </Row>
    </Card>
  );
}
