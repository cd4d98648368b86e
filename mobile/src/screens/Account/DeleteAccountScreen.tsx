import type { ReactNode } from 'react';
import { useDeletionCheck } from '../../api/accountDeletion';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { DeletionSteps } from './deletion/DeletionSteps';

export const DeleteAccountScreen = (): ReactNode => {
  const check = useDeletionCheck();
  return (
    <Screen title={t('account.deletion.title')} onRefresh={check.refetch}>
      <Card>
        <Text>{t('account.deletion.removed')}</Text>
        <Text variant="caption">{t('account.deletion.kept')}</Text>
      </Card>
      <Loaded query={check} skeletonCards={1}>
        {/* A choice to give up one balance does not carry over to another. */}
        {(found) => <DeletionSteps key={found.balance} {...found} />}
      </Loaded>
    </Screen>
  );
};
