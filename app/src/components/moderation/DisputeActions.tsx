import { formatPriceInput } from '@quadside/core/common';
import { createRefundTextSchema } from '@quadside/core/moderation';
import { type DisputeDecision, getDivisibleCents, type OrderRecord } from '@quadside/core/orders';
import { useState } from 'react';
import { useDecisionCallbacks } from '../../hooks/moderation/useDecisionCallbacks';
import { useDecideDispute } from '../../hooks/moderation/useDisputes';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import { PRICE_INPUT_PROPS, TextField } from '../form';
import { Button, Row } from '../ui';
import { DecisionSheet, type DecisionWording } from './DecisionSheet';
import { SettlementPreview } from './SettlementPreview';

const REASON_HINT = 'Both members will see this.';

const WORDINGS: Record<DisputeDecision['type'], DecisionWording> = {
  refund: {
    title: 'Refund in full?',
    consequence: "Everything goes back, service fee included. This can't be undone.",
    reasonHint: REASON_HINT,
    confirmLabel: 'Refund in full',
    isDestructive: true,
  },
  split: {
    title: 'Split the payment',
    consequence: "You set the refund, and the order is completed. This can't be undone.",
    reasonHint: REASON_HINT,
    confirmLabel: 'Confirm split',
  },
  dismiss: {
    title: 'Dismiss this dispute?',
    consequence: 'No money moves now. The order carries on from where it was.',
    reasonHint: REASON_HINT,
    confirmLabel: 'Dismiss dispute',
  },
};

/** The split starts at the deposit less any damage claim. Without a deposit it starts blank. */
function getInitialRefundText({ depositCents, disputes }: OrderRecord): string {
  const claimCents = disputes.at(-1)?.claimCents ?? 0;
  return depositCents > 0 ? formatPriceInput(depositCents - claimCents) : '';
}

interface DisputeActionsProps {
  disputeId: string;
  order: OrderRecord;
}

/** The Dismiss, Refund and Split buttons of a dispute, with their confirmation sheet. */
export function DisputeActions({ disputeId, order }: DisputeActionsProps) {
  const { formatMoney } = useCampusFormat();
  const decideDispute = useDecideDispute(disputeId);
  const sheet = useSheetSelection<DisputeDecision['type']>('dismiss');
  const callbacks = useDecisionCallbacks(sheet.close);
  const [refundText, setRefundText] = useState(() => getInitialRefundText(order));
  const [isRefundTouched, setIsRefundTouched] = useState(false);

  const type = sheet.selection;
  const refund = createRefundTextSchema(order).safeParse(refundText);
  const split = refund.success ? ({ type: 'split', refundCents: refund.data } as const) : undefined;
  const decision = type === 'split' ? split : { type };

  function submitDecision(reason: string) {
    setIsRefundTouched(true);
    if (decision) decideDispute.mutate({ decision, reason }, callbacks);
  }

  return (
    <>
      <Row wrap gap="sm">
        <Button grow variant="tinted" label="Dismiss" onPress={() => sheet.open('dismiss')} />
        <Button grow variant="secondary" label="Refund" onPress={() => sheet.open('refund')} />
        <Button grow label="Split" onPress={() => sheet.open('split')} />
      </Row>
      <DecisionSheet
        isOpen={sheet.isOpen}
        wording={WORDINGS[type]}
        mutation={decideDispute}
        onSubmit={submitDecision}
        onClose={sheet.close}
      >
        {type === 'split' && (
          <TextField
            {...PRICE_INPUT_PROPS}
            label={`Refund to ${order.buyer.displayName}`}
            hint={`Up to ${formatMoney(getDivisibleCents(order))}${order.depositCents > 0 ? `, of which ${formatMoney(order.depositCents)} is the deposit` : ''}.`}
            error={isRefundTouched ? refund.error?.issues[0]?.message : undefined}
            value={refundText}
            onChangeText={setRefundText}
            onBlur={() => setIsRefundTouched(true)}
          />
        )}
        {decision && type !== 'dismiss' && <SettlementPreview order={order} decision={decision} />}
      </DecisionSheet>
    </>
  );
}
