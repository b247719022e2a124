export * from './card-form';
export * from './item-sum';
export * from './receipt-form';
export { MAX_TEXT_LENGTH, type FormContext, type FormProblem } from './text-rules';
