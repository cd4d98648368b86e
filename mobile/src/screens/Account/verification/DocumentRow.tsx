import type { DocumentView } from '@intercity/api-client';
import type { DocumentType } from '@intercity/domain/documents';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { uploadDocument } from '../../../api/documents';
import { Callout } from '../../../components/Callout';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { Icon, type IconName } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { PrivatePhoto } from '../../../components/Photo';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { photoForm } from '../../../device/photoForm';
import { t } from '../../../i18n';
import { colors } from '../../../theme/colors';
import { radius } from '../../../theme/metrics';
import { PhotoSourceSheet } from '../PhotoSourceSheet';
import { useSinglePhoto } from '../useSinglePhoto';

interface DocumentRowProps {
  type: DocumentType;
  document?: DocumentView;
  isChoosing: boolean;
  onChoosingChange(isChoosing: boolean): void;
}

const TYPE_ICONS: Record<DocumentType, IconName> = {
  national_id_front: 'id-card-outline',
  national_id_back: 'barcode-outline',
  selfie: 'happy-outline',
  driving_licence: 'card-outline',
  vehicle_licence: 'car-outline',
};

const STATUS_LOOKS = {
  missing: { tone: 'muted', icon: 'add-circle-outline' },
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'refresh-circle' },
} as const;

export const DocumentRow = ({
  type,
  document,
  isChoosing,
  onChoosingChange,
}: DocumentRowProps): ReactNode => {
  const { send, retry, percent, error } = useSinglePhoto(async (uri, options) =>
    uploadDocument({ body: await photoForm(uri, { type }) }, options),
  );
  const name = t(`account.documents.${type}.name`);
  const status = document?.status ?? 'missing';
  const isSending = percent !== undefined;
  const { tone, icon } = STATUS_LOOKS[isSending ? 'pending' : status];

  const summary = (
    <Row gap="md">
      {document ? (
        <PrivatePhoto fileUrl={document.fileUrl} label="" style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.blank]}>
          <Icon name={TYPE_ICONS[type]} size={24} tone="muted" />
        </View>
      )}
      <Stack gap="none" grow>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone={tone}>
          {isSending ? t('account.sending', { percent }) : t(`account.documentStatus.${status}`)}
        </Text>
      </Stack>
      <Icon name={icon} size={24} tone={tone} />
    </Row>
  );

  return (
    <Stack gap="sm">
      {status === 'approved' || isSending ? (
        summary
      ) : (
        <Touchable onPress={() => onChoosingChange(true)}>{summary}</Touchable>
      )}
      <ErrorCallout error={error} onRetry={retry} />
      <PhotoSourceSheet
        title={name}
        advice={t(`account.documents.${type}.advice`)}
        isOfFace={type === 'selfie'}
        isOpen={isChoosing}
        onClose={() => onChoosingChange(false)}
        onPicked={send}
      >
        <Callout icon="lock-closed" message={t('account.verification.private')} />
      </PhotoSourceSheet>
    </Stack>
  );
};

const styles = StyleSheet.create({
  picture: { width: 68, height: 52 },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
  },
});
