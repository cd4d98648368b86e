import type { Review } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { itemsOf, type Page, type PagedQuery } from '../../api/queries';
import { useCarReviews, usePersonReviews } from '../../api/ratings';
import { Card } from '../../components/Card';
import { LoadedPart } from '../../components/LoadedPart';
import { MoreButton } from '../../components/MoreButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { ReviewRow } from './ReviewRow';

const A_FEW = { limit: 3 };

const ReviewsCard = ({ query }: { query: PagedQuery<Page<Review>> }): ReactNode => (
  <Card title={t('ratings.reviews')}>
    <LoadedPart query={query} whenOffline={t('ratings.offline')}>
      {(pages) =>
        itemsOf(pages).length === 0 ? (
          <Text tone="muted">{t('ratings.none.message')}</Text>
        ) : (
          itemsOf(pages).map((review) => <ReviewRow key={review.id} review={review} />)
        )
      }
    </LoadedPart>
    <MoreButton query={query} label={t('ratings.more')} />
  </Card>
);

export const PersonReviews = ({ userId }: { userId: string }): ReactNode => (
  <ReviewsCard query={usePersonReviews({ id: userId, query: A_FEW })} />
);

export const CarReviews = ({ carId }: { carId: string }): ReactNode => (
  <ReviewsCard query={useCarReviews({ id: carId, query: A_FEW })} />
);
