import { type ReactNode, useId } from 'react';

interface ChoiceFieldProps<Value> {
  label: string;
  /** For a filter, whose options explain themselves. */
  hideLabel?: boolean;
  stacked?: boolean;
  options: readonly Value[];
  labelOf(option: Value): string;
  shortcutOf?(option: Value): string;
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
  error?: string;
}

export const ChoiceField = <Value extends string | number>({
  label,
  hideLabel,
  stacked,
  options,
  labelOf,
  shortcutOf,
  value,
  onChange,
  error,
}: ChoiceFieldProps<Value>): ReactNode => {
  const name = useId();
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      {!hideLabel && <span>{label}</span>}
      <div className={stacked ? 'options' : 'row'}>
        {options.map((option) => (
          <label key={option} className="button choice">
            <input
              type="radio"
              name={name}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {labelOf(option)}
            {shortcutOf && <kbd aria-hidden>{shortcutOf(option)}</kbd>}
          </label>
        ))}
      </div>
      {error && <small role="alert">{error}</small>}
    </div>
  );
};
