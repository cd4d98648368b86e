import type { ReactNode } from 'react';
import { confirm } from '../../../components/ConfirmModal';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { discardCarDraft, useHasCarDraft } from './carDraft';

export const DiscardDraftButton = ({ onDiscarded }: { onDiscarded(): void }): ReactNode => {
  const discard = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('cars.listing.discard'),
      message: t('common.discard.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isSure) return;
    onDiscarded();
    discardCarDraft();
  };
  return (
    useHasCarDraft() && (
      <IconButton icon="trash-outline" label={t('cars.listing.discard')} onPress={discard} />
    )
  );
};
