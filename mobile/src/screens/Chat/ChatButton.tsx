import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { t } from '../../i18n';
import type { ChatRoutes } from '../../navigation/routes/chat';

type ChatButtonProps = ChatRoutes['Chat'] & Pick<ButtonProps, 'compact' | 'grow'>;

export const ChatButton = ({ kind, id, ...look }: ChatButtonProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <Button
      {...look}
      variant="secondary"
      icon="chatbubble-ellipses"
      label={t('chat.open')}
      onPress={() => navigation.navigate('Chat', { kind, id })}
    />
  );
};
