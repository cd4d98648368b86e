import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import type { OperationsRoutes } from '../../navigation/routes/operations';

export const ReportButton = ({ kind, id }: OperationsRoutes['Report']): ReactNode => {
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      icon="flag-outline"
      label={t('operations.report.open')}
      onPress={() => navigation.navigate('Report', { kind, id })}
    />
  );
};
