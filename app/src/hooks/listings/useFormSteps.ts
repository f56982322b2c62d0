import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ListingFormValues } from '../../components/listings/form/listingForm';
import type { ListingForm } from './useListingForm';

const FORM_STEPS = ['item', 'details', 'dates', 'meetUp'] as const;
export type FormStep = (typeof FORM_STEPS)[number];

const FIELDS_BY_STEP: Record<FormStep, (keyof ListingFormValues)[]> = {
  item: ['photos', 'title', 'category'],
  details: ['price', 'deposit', 'condition', 'courseCode', 'isbn', 'description'],
  dates: ['minDays', 'maxDays', 'blockedDates'],
  meetUp: ['meetPoint', 'meetLabel'],
};

export function useFormSteps(form: ListingForm, initialStep: FormStep = 'item') {
  const [step, setStep] = useState(initialStep);
  const type = useWatch({ control: form.control, name: 'type' });
  const steps = FORM_STEPS.filter((name) => name !== 'dates' || type === 'rental');
  const index = steps.indexOf(step);

  function openStep(target: FormStep) {
    Keyboard.dismiss();
    setStep(target);
  }

  function findInvalidStep(candidates: FormStep[]): FormStep | undefined {
    return candidates.find((name) =>
      FIELDS_BY_STEP[name].some((field) => form.getFieldState(field).invalid),
    );
  }

  return {
    steps,
    step,
    nextStep: steps[index + 1],
    /** Undefined on the step that the form opened at, where going back leaves the form. */
    previousStep: step === initialStep ? undefined : steps[index - 1],
    stepFields: FIELDS_BY_STEP[step],
    openStep,
    openInvalidStep: () => openStep(findInvalidStep(steps) ?? step),

    /** Opens `target` if the steps before it are valid, and otherwise the first that is not. */
    async advanceToStep(target: FormStep) {
      const earlierSteps = steps.slice(0, steps.indexOf(target));
      await form.trigger(earlierSteps.flatMap((name) => FIELDS_BY_STEP[name]));
      openStep(findInvalidStep(earlierSteps) ?? target);
    },
  };
}
