import { SEATS } from '@intercity/domain/limits';
import type { Route } from '@intercity/domain/trip-search';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { PickerField } from '../../components/inputs/PickerField';
import { PlacePickerModal } from '../../components/inputs/PlacePickerModal';
import { Stepper } from '../../components/inputs/Stepper';
import { Row, Stack } from '../../components/Layout';
import { useToday } from '../../hooks/useNow';
import { t } from '../../i18n';
import { problemText } from '../../i18n/problems';
import type { Search } from '../../storage/recentSearches';
import { RouteFields } from './RouteFields';
import { routeRefusal } from './routeRefusal';

const BLANK: Search = { originPlaceId: '', destPlaceId: '', date: '', seats: SEATS.min };

interface SearchFormProps {
  initial?: Search;
  onSearch(search: Search): void;
}

export const SearchForm = ({ initial = BLANK, onSearch }: SearchFormProps): ReactNode => {
  const today = useToday();
  const [draft, setDraft] = useState(initial);
  const [choosing, setChoosing] = useState<keyof Route | 'seats'>();
  const search = { ...draft, date: draft.date < today ? today : draft.date };
  const refusal = routeRefusal(search);

  const change = (changes: Partial<Search>): void => setDraft({ ...draft, ...changes });
  const submit = (): void => {
    if (!search.originPlaceId) return setChoosing('originPlaceId');
    if (!search.destPlaceId) return setChoosing('destPlaceId');
    if (!refusal) onSearch(search);
  };

  return (
    <Stack>
      <RouteFields
        route={search}
        error={refusal ? problemText(refusal) : undefined}
        onChoose={setChoosing}
        onChange={change}
      />
      <Row align="flex-start">
        <Stack grow>
          <DateTimeField
            mode="date"
            label={t('search.form.date')}
            min={today}
            value={search.date}
            onChange={(date) => change({ date })}
          />
        </Stack>
        <PickerField
          label={t('search.form.seats')}
          icon="person-outline"
          text={String(search.seats)}
          onPress={() => setChoosing(choosing === 'seats' ? undefined : 'seats')}
        />
      </Row>
      {choosing === 'seats' && (
        <Stepper
          label={t('search.form.howManySeats')}
          range={SEATS}
          value={search.seats}
          onChange={(seats) => change({ seats })}
        />
      )}
      <Button icon="search" label={t('search.form.submit')} onPress={submit} />
      {choosing && choosing !== 'seats' && (
        <PlacePickerModal
          governorates
          title={t(`search.form.${choosing}.question`)}
          onChoose={(placeId) => change({ [choosing]: placeId })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </Stack>
  );
};
