import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { TextField } from './TextField';

const TYPING_PAUSE = 250;

interface SearchFieldProps {
  label: string;
  value: string;
  onSearch(text: string): void;
}

export const SearchField = ({ label, value, onSearch }: SearchFieldProps): ReactNode => {
  const [typed, setTyped] = useState(value);
  const search = useEffectEvent(() => typed !== value && onSearch(typed));
  useEffect(() => {
    const timer = setTimeout(() => search(), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);
  return <TextField type="search" autoFocus label={label} value={typed} onChange={setTyped} />;
};
