// All that the console may import from the app: whatever users and operators both read is worded
// once, and their forms behave alike. Nothing reachable from here may need React Native.
export { useAction } from './hooks/useAction';
export { type Binding, type Form, useForm } from './hooks/useForm';
export { currentDirection, isRtl, type Language, LANGUAGE_NAMES, t } from './i18n';
export { carName } from './i18n/carText';
export * from './i18n/format';
export type { Line } from './i18n/lines';
export { errorText } from './i18n/problems';
export * from './i18n/records';
export * from './i18n/rentalLines';
export type { Arabic } from './i18n/translation';
