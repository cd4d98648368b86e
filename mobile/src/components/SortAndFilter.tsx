import type { ComponentProps, ReactNode } from 'react';
import { t } from '../i18n';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Segments } from './Segments';

type SortAndFilterProps<Sort extends string> = ComponentProps<typeof Segments<Sort>> & {
  filterCount: number;
  onOpenFilters(): void;
};

export const SortAndFilter = <Sort extends string>({
  filterCount,
  onOpenFilters,
  ...sorts
}: SortAndFilterProps<Sort>): ReactNode => (
  <Row>
    <Stack grow>
      <Segments {...sorts} />
    </Stack>
    <IconButton
      icon="options-outline"
      label={t('search.filters.title')}
      count={filterCount}
      onPress={onOpenFilters}
    />
  </Row>
);
