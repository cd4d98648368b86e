import type { ServiceRequestView } from '@intercity/api-client';
import type { ServiceStatus } from '@intercity/domain/service-jobs';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CardHeadline } from '../../components/CardHeadline';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { UserText } from '../../components/UserText';
import { t } from '../../i18n';
import { formatDate, formatPounds, formatRoute } from '../../i18n/format';
import type { Tone } from '../../theme/accent';

const TONES: Record<ServiceStatus, Tone> = {
  open: 'accent',
  accepted: 'success',
  done: 'neutral',
  cancelled: 'danger',
};

interface RequestCardProps extends PropsWithChildren {
  request: ServiceRequestView;
  onPress?(): void;
}

export const RequestCard = ({ request, onPress, children }: RequestCardProps): ReactNode => (
  <Card onPress={onPress}>
    <CardHeadline
      title={formatRoute(request.originPlaceId, request.destPlaceId)}
      detail={formatDate(request.date)}
      price={formatPounds(request.agreedPrice ?? request.budget)}
      priceNote={t(request.agreedPrice ? 'services.offer.price' : 'services.form.budget')}
    />
    {request.description !== '' && (
      <UserText numberOfLines={onPress && 2}>{request.description}</UserText>
    )}
    <Row wrap>
      <Pill tone={TONES[request.status]} label={t(`services.status.${request.status}`)} />
      {request.offerCount > 0 && (
        <Pill icon="pricetag" label={t('services.offers', { count: request.offerCount })} />
      )}
    </Row>
    {children}
  </Card>
);
