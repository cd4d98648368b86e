import type { Thread } from '@intercity/domain/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUnreadMessageCount } from '../../api/chat';
import { Button, type ButtonProps } from '../../components/Button';
import { t } from '../../i18n';

type ChatButtonProps = Thread & Pick<ButtonProps, 'compact' | 'grow'>;

export const ChatButton = ({ kind, id, ...look }: ChatButtonProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <Button
      {...look}
      variant="secondary"
      icon="chatbubble-ellipses"
      label={t('chat.open')}
      count={useUnreadMessageCount({ kind, id })}
      onPress={() => navigation.navigate('Chat', { kind, id })}
    />
  );
};
