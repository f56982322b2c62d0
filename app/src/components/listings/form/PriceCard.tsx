import { MAX_PRICE_CENTS } from '@quadside/core/listings';
import { SERVICE_FEE_PERCENT } from '@quadside/core/orders';
import { type ListingForm, useFormPricing } from '../../../hooks/listings/useListingForm';
import { useCampusFormat } from '../../../hooks/useCampusFormat';
import { FormTextField, PRICE_INPUT_PROPS } from '../../form';
import { Banner, Card, SectionTitle } from '../../ui';

export function PriceCard({ form }: { form: ListingForm }) {
  const { formatPrice, formatPriceWithFee } = useCampusFormat();
  const { type, unitPriceCents, isPaymentUnavailable } = useFormPricing(form);
  const isRental = type === 'rental';

  function describePrice(): string {
    if (unitPriceCents === 0)
      return isRental ? 'Free to borrow.' : 'Free to whoever claims it first.';
    if (unitPriceCents === null || unitPriceCents > MAX_PRICE_CENTS)
      return `You keep all of it. Enter 0 to ${isRental ? 'lend it for free' : 'give it away'}.`;
    const total = formatPriceWithFee(unitPriceCents);
    const payment = isRental ? `The renter pays ${total} a day` : `The buyer pays ${total}`;
    return `You get ${formatPrice(unitPriceCents)}. ${payment} with the ${SERVICE_FEE_PERCENT}% fee.`;
  }

  return (
    <Card>
      <SectionTitle icon="pricetag-outline" title={isRental ? 'Set your rate' : 'Set your price'} />
      <FormTextField
        {...PRICE_INPUT_PROPS}
        control={form.control}
        name="price"
        label={isRental ? 'Price per day' : 'Price'}
        hint={describePrice()}
      />
      {isRental && (
        <>
          <FormTextField
            {...PRICE_INPUT_PROPS}
            control={form.control}
            name="deposit"
            label="Deposit (optional)"
          />
          <Banner
            icon="shield-outline"
            title="A claim can recover no more than the deposit"
            message="Set it to what damage or loss would cost you."
          />
        </>
      )}
      {isPaymentUnavailable && (
        <Banner
          tone="warning"
          icon="card-outline"
          title="Paying in the app is turned off"
          message="You can publish this for free, or save it as a draft."
        />
      )}
    </Card>
  );
}
