import type { ShareLinkView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { createShareLink, revokeShareLink } from '../../api/tracking';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { shareLink } from '../../device/shareLink';
import { t } from '../../i18n';

interface ShareButtonProps {
  tripId: string;
  link: ShareLinkView | null;
  route: string;
}

export const ShareButton = ({ tripId, link, route }: ShareButtonProps): ReactNode => {
  // A link that exists can go out by text message with no data connection.
  const Control = link ? Button : ActionButton;
  const share = async (): Promise<void> => {
    const { url } = link ?? (await createShareLink({ id: tripId }));
    await shareLink(t('tracking.share.message', { route }), url);
  };
  return <Control grow icon="share-social" label={t('tracking.share.start')} onPress={share} />;
};

export const SharingCard = ({ link }: { link: ShareLinkView }): ReactNode => {
  const stop = async (): Promise<void> => {
    await revokeShareLink({ id: link.id });
    showToast(t('tracking.share.stopped'));
  };
  return (
    <Card>
      <Text tone="muted">{t('tracking.share.active')}</Text>
      <ActionButton compact variant="secondary" label={t('tracking.share.stop')} onPress={stop} />
    </Card>
  );
};
