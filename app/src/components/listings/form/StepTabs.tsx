import { View } from 'react-native';
import type { FormStep } from '../../../hooks/listings/useFormSteps';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { Row, Text, Touchable } from '../../ui';

const STEP_LABELS: Record<FormStep, string> = {
  item: 'Item',
  details: 'Details',
  dates: 'Dates',
  meetUp: 'Meet-up',
};

interface StepTabsProps {
  steps: FormStep[];
  currentStep: FormStep;
  disabled: boolean;
  onSelect(step: FormStep): void;
}

/** The progress bar of the form. Each segment opens its step. */
export function StepTabs({ steps, currentStep, disabled, onSelect }: StepTabsProps) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap="sm" align="stretch" style={styles.tabs}>
      {steps.map((step, index) => (
        <Touchable
          key={step}
          role="tab"
          aria-selected={step === currentStep}
          disabled={disabled}
          onPress={() => onSelect(step)}
          style={styles.tab}
        >
          <View style={[styles.bar, index <= steps.indexOf(currentStep) && styles.reached]} />
          <Text
            variant={step === currentStep ? 'smallLabel' : 'small'}
            color={step === currentStep ? 'brand' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {STEP_LABELS[step]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { paddingHorizontal: spacing.lg },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.brandFill },
}));
