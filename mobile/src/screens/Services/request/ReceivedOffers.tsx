import type { ReceivedOffer, ServiceRequestDetails } from '@intercity/api-client';
import { cairoMoment } from '@intercity/domain/cairo-time';
import { toPiastres } from '@intercity/domain/money';
import { type ReactNode, useState } from 'react';
import { acceptOffer, cancelServiceRequest, useReceivedOffers } from '../../../api/services';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Fact } from '../../../components/Fact';
import { PagedList } from '../../../components/PagedList';
import { PayButton } from '../../../components/PayButton';
import { PersonLink } from '../../../components/PersonLink';
import { PersonRow } from '../../../components/PersonRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { UserText } from '../../../components/UserText';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { cancellationText } from '../../../i18n/cancellationText';
import { formatPounds } from '../../../i18n/format';
import { RequestCard } from '../RequestCard';

export const ReceivedOffers = ({ request }: { request: ServiceRequestDetails }): ReactNode => {
  const [chosen, choose] = useState<ReceivedOffer>();
  const now = useNow();

  return (
    <>
      <PagedList
        query={useReceivedOffers({ id: request.id })}
        header={<RequestCard request={request} />}
        renderItem={(offer) => (
          <Card>
            <PersonLink person={offer.driver} />
            {offer.message !== '' && <UserText>{offer.message}</UserText>}
            <Fact isTotal label={t('services.offer.price')} value={formatPounds(offer.price)} />
            <Button compact label={t('services.offer.choose')} onPress={() => choose(offer)} />
          </Card>
        )}
        empty={
          <EmptyState
            title={t('services.noOffers.title')}
            message={t('services.noOffers.message')}
          />
        }
        footer={
          <ActionButton
            variant="danger"
            label={t('services.cancelRequest.label')}
            asks={{
              title: t('services.cancelRequest.title'),
              message: t('services.cancelRequest.message'),
              confirmLabel: t('services.cancelRequest.label'),
              isDestructive: true,
            }}
            onPress={() => cancelServiceRequest({ id: request.id, body: {} })}
          />
        }
      />
      {chosen && (
        <Sheet isOpen title={t('services.offer.accept')} onClose={() => choose(undefined)}>
          <PersonRow person={chosen.driver} />
          <Text variant="caption">
            {t('services.offer.terms')}{' '}
            {cancellationText('services', cairoMoment(request.date), now)}
          </Text>
          <PayButton
            amount={toPiastres(chosen.price)}
            label={t('services.offer.accept')}
            onPay={() => acceptOffer({ id: chosen.id })}
          />
        </Sheet>
      )}
    </>
  );
};
