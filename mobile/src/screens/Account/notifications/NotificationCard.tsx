import type { NotificationView } from '@intercity/api-client';
import { DEAL_KINDS } from '@intercity/domain/deals';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { SubjectIcon } from '../../../components/SubjectIcon';
import { Text } from '../../../components/Text';
import { useOpenSubject } from '../../../hooks/useOpenSubject';
import { t } from '../../../i18n';
import { formatClock } from '../../../i18n/format';
import { isAboutChat, noticeText } from './noticeText';

interface NotificationCardProps {
  notification: NotificationView;
  isNew: boolean;
}

export const NotificationCard = ({ notification, isNew }: NotificationCardProps): ReactNode => {
  const navigation = useNavigation();
  const openSubject = useOpenSubject();
  const { subject, details } = notification.payload;
  const open = (): void => {
    const kind = DEAL_KINDS.find((deal) => deal === subject.kind);
    const deal = kind && { kind, id: subject.id };
    if (deal && isAboutChat(notification)) navigation.navigate('Chat', deal);
    else if (deal && notification.type === 'report_resolved') navigation.navigate('Report', deal);
    else openSubject(subject, details);
  };

  return (
    <Card onPress={open} tone={isNew ? 'neutral' : undefined}>
      <Row gap="md" align="flex-start">
        <SubjectIcon kind={subject.kind} />
        <Stack gap="none" grow>
          <Text variant={isNew ? 'strong' : 'body'}>{noticeText(notification)}</Text>
          <Row>
            <Text variant="caption">{formatClock(notification.createdAt)}</Text>
            {isNew && (
              <Text variant="label" tone="warning">
                {t('account.notifications.new')}
              </Text>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
};
