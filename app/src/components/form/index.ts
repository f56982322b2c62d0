export * from './ChoiceField';
export * from './DateTimeField';
export * from './Field';
export * from './PriceRangeFields';
export * from './StepperField';
export * from './SubmitButton';
export * from './TextField';
export * from './serverErrors';
