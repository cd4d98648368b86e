import type { ReactNode } from 'react';
import { discardDraft, useSavedDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { confirm } from '../ConfirmModal';
import { IconButton } from '../IconButton';
import type { StepDraft } from './useResumedDraft';

interface DiscardDraftButtonProps extends Pick<StepDraft, 'source'> {
  label: string;
  draftKey: string;
  onDiscarded(): void;
}

/** Shows only while the saved draft is the one on screen. */
export const DiscardDraftButton = ({
  label,
  draftKey,
  source,
  onDiscarded,
}: DiscardDraftButtonProps): ReactNode => {
  const saved = useSavedDraft<StepDraft>(draftKey);
  if (!saved || saved.source !== source) return null;

  const discard = async (): Promise<void> => {
    const isSure = await confirm({
      title: label,
      message: t('common.discard.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isSure) return;
    discardDraft(draftKey);
    onDiscarded();
  };
  return <IconButton icon="trash-outline" label={label} onPress={discard} />;
};
