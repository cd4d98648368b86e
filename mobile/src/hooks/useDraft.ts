// The camera or a bank's app can close ours on a phone with little memory, so forms are saved.
import { useRef } from 'react';
import { createAccountStore } from '../storage/accountStore';
import { useAutosave } from './useAutosave';

const drafts = createAccountStore<Record<string, object | undefined>>('formDrafts', {});

export function draftOr<Values>(key: string, blank: Values): Values {
  return { ...blank, ...drafts.getState()[key] };
}

export const useSavedDraft = <Values>(key: string): Values | undefined =>
  drafts((all) => all[key] as Values | undefined);

export const discardDraft = (key: string): void => void drafts.setState({ [key]: undefined });

/** Saves a form from its first change on, so that merely opening it replaces no draft. */
export function useDraft(key: string, form: { values: object }): void {
  const hasOpened = useRef(false);
  useAutosave(form.values, (values) => {
    if (hasOpened.current) drafts.setState({ [key]: values });
    hasOpened.current = true;
  });
}
