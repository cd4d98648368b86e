import type { ReceivedOffer, ServiceRequestDetails } from '@intercity/api-client';
import { cairoMoment, toInstant } from '@intercity/domain/cairo-time';
import {
  freeCancellationUntil,
  isLateCancellation,
  LATE_REFUND_PERCENT,
} from '@intercity/domain/cancellation';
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
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { formatPounds } from '../../../i18n/format';
import { RequestCard } from '../RequestCard';

const cancellationText = (startsAt: Date, now: Date): string =>
  t(`services.offer.cancelling.${isLateCancellation(startsAt, now) ? 'late' : 'free'}`, {
    percent: LATE_REFUND_PERCENT,
    until: toInstant(freeCancellationUntil(startsAt)),
  });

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
            {offer.message !== '' && <Text>{offer.message}</Text>}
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
            {t('services.offer.terms')} {cancellationText(cairoMoment(request.date), now)}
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
