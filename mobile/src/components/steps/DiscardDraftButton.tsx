import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { confirm } from '../ConfirmModal';
import { IconButton } from '../IconButton';
import { type DraftStore, useHasDraft } from './drafts';

interface DiscardDraftButtonProps<Typed, Step> {
  label: string;
  store: DraftStore<Typed, Step>;
  onDiscarded(): void;
}

export const DiscardDraftButton = <Typed, Step>({
  label,
  store,
  onDiscarded,
}: DiscardDraftButtonProps<Typed, Step>): ReactNode => {
  const hasDraft = useHasDraft(store);
  const discard = async (): Promise<void> => {
    const isSure = await confirm({
      title: label,
      message: t('common.discard.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isSure) return;
    store.setState({ draft: undefined });
    onDiscarded();
  };
  return hasDraft && <IconButton icon="trash-outline" label={label} onPress={discard} />;
};
