export * from './ChoiceField';
export * from './DateTimeField';
export * from './Field';
export * from './StepperField';
export * from './TextField';
export * from './serverErrors';
export * from './useDiscardGuard';
