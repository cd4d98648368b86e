import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../../api/account';
import { useDocuments } from '../../../api/documents';
import { MenuRow } from '../../../components/MenuRow';
import { t } from '../../../i18n';
import { useIdentityStage } from './useIdentityStage';

/** Unlike the banner, it also tells of a licence that needs sending again. */
export const VerificationRow = (): ReactNode => {
  const { navigate } = useNavigation();
  const { driverVerified } = useMe();
  const identityStage = useIdentityStage();
  const isRejected = useDocuments().data?.items.some(({ status }) => status === 'rejected');
  const stage = driverVerified ? 'driver' : identityStage;
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      tone={isRejected ? 'danger' : undefined}
      label={t('account.verification.title')}
      detail={t(`account.stage.${isRejected ? 'rejected' : stage}`)}
      onPress={() => navigate('Verification')}
    />
  );
};
