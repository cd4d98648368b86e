import { PLACE_QUERY_LENGTH, preparePlaceMatcher } from '@intercity/domain/place-matcher';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { useRecentPlaces } from '../../../storage/recentPlaces';
import { size } from '../../../theme/metrics';
import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { TextField } from '../TextField';
import { SuggestionRow } from './SuggestionRow';
import { suggestPlaces } from './suggestions';

export interface PlaceSearchProps {
  /** Offers whole governorates too, as a search does. */
  governorates?: boolean;
  onChoose(placeId: string): void;
}

/** About as many as fit above a keyboard. Drawing more would slow each key on a cheap phone. */
const FIRST_ROWS = 5;
const MORE_ROWS = 20;

/** Apart from its modal, so that a key redraws only the field and its suggestions. */
export const PlaceSearch = ({ governorates, onChoose }: PlaceSearchProps): ReactNode => {
  const [{ query, rows }, setSearch] = useState({ query: '', rows: FIRST_ROWS });
  const recentIds = useRecentPlaces(({ placeIds }) => placeIds);
  const suggestions = suggestPlaces(query, recentIds).filter(
    ({ place }) => governorates || place.kind === 'city',
  );
  // After the picker is drawn, and before a thumb reaches the first key.
  useEffect(() => void setTimeout(preparePlaceMatcher), []);

  return (
    <>
      <TextField
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        maxLength={PLACE_QUERY_LENGTH.max}
        label={t(governorates ? 'search.picker.cityOrGovernorate' : 'search.picker.city')}
        placeholder={t('search.picker.example')}
        value={query}
        onChange={(typed) => setSearch({ query: typed, rows: FIRST_ROWS })}
        onSubmitEditing={() => query && suggestions[0] && onChoose(suggestions[0].place.id)}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {Array.from({ length: rows }, (_, position) => (
          <SuggestionRow key={position} {...suggestions[position]} onChoose={onChoose} />
        ))}
        {suggestions.length > rows && (
          <Button
            variant="link"
            label={t('search.more')}
            onPress={() => setSearch({ query, rows: rows + MORE_ROWS })}
          />
        )}
        {suggestions.length === 0 && (
          <EmptyState title={t('search.picker.none')} message={t('search.picker.noneHint')} />
        )}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({ list: { paddingBottom: size.control } });
