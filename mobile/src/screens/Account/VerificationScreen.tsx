import {
  DOCUMENT_TYPES,
  type DocumentType,
  DRIVING_DOCUMENTS,
  IDENTITY_DOCUMENTS,
  stillToSend,
} from '@intercity/domain/documents';
import { type ReactNode, useState } from 'react';
import { useMe } from '../../api/account';
import { useDocuments } from '../../api/documents';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { reasonText } from '../../i18n/records';
import type { ScreenProps } from '../../navigation/screenTable';
import { useIsSendingPhoto } from './useSinglePhoto';
import { DocumentRow } from './verification/DocumentRow';

const SECTIONS = [
  ['identity', IDENTITY_DOCUMENTS],
  ['driving', DRIVING_DOCUMENTS],
] as const;

const NEEDED_TO = {
  travel: IDENTITY_DOCUMENTS,
  rent: [...IDENTITY_DOCUMENTS, 'driving_licence'],
  drive: DOCUMENT_TYPES,
} as const;

export const VerificationScreen = ({
  route,
  navigation,
}: ScreenProps<'Verification'>): ReactNode => {
  const { driverVerified } = useMe();
  const documents = useDocuments();
  const [choosing, setChoosing] = useState<DocumentType>();
  const isSending = useIsSendingPhoto();

  const sent = documents.data?.items ?? [];
  const goal = route.params?.goal;
  // The goal comes from an address, which may hold anything.
  const needed = NEEDED_TO[goal === 'drive' || goal === 'rent' ? goal : 'travel'];
  const [next] = stillToSend([...needed, ...sent.map(({ type }) => type)], sent);
  const isInReview = !next && sent.some(({ status }) => status === 'pending');

  const mainAction = next ? (
    <Button
      icon="camera"
      label={t('account.verification.add', { name: t(`account.documents.${next}.name`) })}
      isBusy={isSending}
      onPress={() => setChoosing(next)}
    />
  ) : (
    <Button label={t('common.done')} isBusy={isSending} onPress={navigation.goBack} />
  );

  return (
    <Screen
      title={t('account.verification.title')}
      onRefresh={documents.refetch}
      footer={documents.data && mainAction}
    >
      {next && goal === 'drive' && <Callout message={t('account.verification.toDrive')} />}
      {sent.map(
        ({ type, reason }) =>
          reason !== null && (
            <Callout
              key={type}
              tone="danger"
              icon="close-circle"
              message={`${t(`account.documents.${type}.name`)}: ${reasonText(reason)}`}
            />
          ),
      )}
      {isInReview && (
        <Callout tone="warning" icon="time" message={t('account.verification.inReview')} />
      )}
      {driverVerified && (
        <Callout
          tone="success"
          icon="shield-checkmark"
          message={t('account.verification.complete')}
        />
      )}
      <Loaded query={documents} skeletonCards={2}>
        {() =>
          SECTIONS.map(([section, types]) => (
            <Card key={section} title={t(`account.verification.${section}.title`)}>
              <Text variant="caption">{t(`account.verification.${section}.benefit`)}</Text>
              {types.map((type) => (
                <DocumentRow
                  key={type}
                  type={type}
                  document={sent.find((document) => document.type === type)}
                  isChoosing={choosing === type}
                  onChoosingChange={(isChoosing) => setChoosing(isChoosing ? type : undefined)}
                />
              ))}
            </Card>
          ))
        }
      </Loaded>
    </Screen>
  );
};
