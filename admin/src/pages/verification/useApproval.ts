import type { Applicant, DocumentView } from '@intercity/api-client';
import { isIdSide } from '@intercity/domain/documents';
import type { Gender } from '@intercity/domain/people';
import type { Binding } from '@intercity/mobile/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../api/client';
import { useIsOnline } from '../../api/live';
import { reloadPage } from '../../api/queryClient';
import { usePhotosShown } from '../../components/PrivatePhoto';
import { showFailure, showSuccess } from '../../components/Toast';
import { t } from '../../i18n';

interface Approval {
  gender: Binding<Gender | undefined>;
  isBusy: boolean;
  areShown(documents: DocumentView[]): boolean;
  /** False while offline or busy, and until these photos are on screen. */
  mayApprove(documents: DocumentView[]): boolean;
  approve(documents: DocumentView[]): void;
}

export function useApproval({ user }: Applicant, onDeciding: () => void): Approval {
  const [gender, setGender] = useState(user.gender ?? undefined);
  const [wasGenderNeeded, setGenderNeeded] = useState(false);
  const isOnline = useIsOnline();
  const isShown = usePhotosShown();

  const { mutate, isPending } = useMutation({
    async mutationFn(documents: DocumentView[]) {
      // Licences first, so that the person gets one notice, not one for each step.
      for (const { id } of documents.toReversed()) {
        await api.call('approveDocument', { id, body: { gender } });
      }
    },
    onSuccess: () => showSuccess(t('verification.approved', { name: user.name })),
    onError: showFailure,
    onSettled: reloadPage,
  });

  const areShown = (documents: DocumentView[]): boolean =>
    documents.every(({ fileUrl }) => isShown[fileUrl]);
  const mayApprove = (documents: DocumentView[]): boolean =>
    isOnline && !isPending && documents.length > 0 && areShown(documents);

  return {
    gender: {
      value: gender,
      onChange: setGender,
      error: wasGenderNeeded && !gender ? t('verification.genderNeeded') : undefined,
    },
    isBusy: isPending,
    areShown,
    mayApprove,
    approve(documents) {
      if (!mayApprove(documents)) return;
      if (!gender && documents.some(({ type }) => isIdSide(type))) return setGenderNeeded(true);
      onDeciding();
      mutate(documents);
    },
  };
}
