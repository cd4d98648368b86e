import { useSearchParams } from 'react-router';

/** State kept in the address, so that Back, reload and a pasted link all keep it. */
export function useAddressParam<Value extends string = string>(
  name: string,
  initial: NoInfer<Value>,
): [value: Value, set: (value: Value) => void] {
  const [params, setParams] = useSearchParams();
  const set = (value: Value): void =>
    setParams({ ...Object.fromEntries(params), [name]: value }, { replace: true });
  return [(params.get(name) as Value | null) ?? initial, set];
}
