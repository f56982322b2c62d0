import { zodResolver } from '@hookform/resolvers/zod';
import {
  AGREED_PRICE_HOURS,
  createOfferAmountSchema,
  suggestOfferAmounts,
  type Thread,
} from '@quadside/core/chat';
import { formatPriceInput, priceTextSchema } from '@quadside/core/common';
import { computeOrderAmounts } from '@quadside/core/orders';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMakeOffer } from '../../hooks/chat/useOffers';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import {
  applyServerErrors,
  FormTextField,
  omitFieldError,
  PRICE_INPUT_PROPS,
  SubmitButton,
} from '../form';
import { Banner, Chip, Row, Sheet, Text } from '../ui';

interface OfferSheetProps {
  thread: Thread;
  askingCents: number;
  onClose(): void;
}

/** The sheet is open while it is mounted. */
export function OfferSheet({ thread, askingCents, onClose }: OfferSheetProps) {
  const { currency } = useAccount().campus;
  const { formatPrice } = useCampusFormat();
  const makeOffer = useMakeOffer(thread.id);
  const amountSchema = priceTextSchema.pipe(createOfferAmountSchema(askingCents, currency));
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(z.object({ amountCents: amountSchema })),
    defaultValues: { amountCents: '' },
  });
  const enteredCents = amountSchema.safeParse(useWatch({ control, name: 'amountCents' })).data;

  const { pendingOffer, otherMember, isOwner } = thread;
  const receivedOffer = pendingOffer?.senderId === otherMember.id ? pendingOffer : undefined;
  const receivedCents = receivedOffer?.amountCents;
  const ownCents = receivedOffer?.counteredCents ?? undefined;
  const suggestedAmounts = isOwner
    ? suggestOfferAmounts(ownCents ?? askingCents, receivedCents)
    : suggestOfferAmounts(receivedCents ?? askingCents, ownCents);

  function describeAmount(unitPriceCents: number): string {
    if (isOwner) return `You'd receive ${formatPrice(unitPriceCents)}.`;
    const { totalCents } = computeOrderAmounts({ unitPriceCents });
    return `You'd pay ${formatPrice(totalCents)} with the service fee.`;
  }

  const submitOffer = handleSubmit((offer) =>
    makeOffer
      .mutateAsync(offer)
      .then(onClose, (error: unknown) => applyServerErrors(error, setError)),
  );

  return (
    <Sheet
      isOpen
      title={receivedCents ? 'Make a counter-offer' : 'Make an offer'}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Send offer"
          offlineLabel="Reconnect to send"
          error={omitFieldError(makeOffer.error)}
          isLoading={makeOffer.isPending}
          onPress={submitOffer}
        />
      }
    >
      <Text color="muted">
        {`Listed at ${formatPrice(askingCents)}.`}
        {receivedCents ? ` ${otherMember.displayName} offered ${formatPrice(receivedCents)}.` : ''}
      </Text>
      <FormTextField
        {...PRICE_INPUT_PROPS}
        control={control}
        name="amountCents"
        label="Your offer"
        hint={enteredCents ? describeAmount(enteredCents) : undefined}
      />
      <Row wrap gap="sm">
        {suggestedAmounts.map((cents) => (
          <Chip
            key={cents}
            label={formatPrice(cents)}
            isSelected={cents === enteredCents}
            onPress={() =>
              setValue('amountCents', formatPriceInput(cents), { shouldValidate: true })
            }
          />
        ))}
      </Row>
      <Banner
        icon="time-outline"
        title={`An accepted price lasts ${AGREED_PRICE_HOURS} hours`}
        message="The item stays for sale until it's paid for."
      />
    </Sheet>
  );
}
