import {
  matchPlaces,
  PLACE_QUERY_LENGTH,
  type PlaceMatch,
  preparePlaceMatcher,
} from '@intercity/domain/place-matcher';
import { placeOf } from '@intercity/domain/places';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { isRtl, t } from '../../i18n';
import { formatPlace, isolated } from '../../i18n/format';
import { rememberPlace, useRecentPlaces } from '../../storage/recentPlaces';
import { size, space } from '../../theme/metrics';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Icon } from '../Icon';
import { Divider, Row, Stack } from '../Layout';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TextField } from './TextField';

interface PlacePickerProps {
  title: string;
  /** Offers whole governorates too, as a search does. */
  governorates?: boolean;
  onChoose(placeId: string): void;
  onClose(): void;
}

interface Suggestion extends PlaceMatch {
  isRecent?: boolean;
}

/** As many as fit above a keyboard. Drawing more would slow each key on a cheap phone. */
const SHOWN_WHILE_TYPING = 7;

function suggest(query: string, recentIds: string[], governorates = false): Suggestion[] {
  const isOffered = ({ place }: Suggestion): boolean => governorates || place.kind === 'city';
  const matches = matchPlaces(query).filter(isOffered);
  if (query.trim()) return matches.slice(0, SHOWN_WHILE_TYPING);
  return [
    ...recentIds.map((id) => ({ place: placeOf(id), isRecent: true })).filter(isOffered),
    ...matches.filter(({ place }) => !recentIds.includes(place.id)),
  ];
}

function detailOf({ place, alias }: Suggestion): string {
  if (place.kind === 'governorate') return t('search.picker.wholeGovernorate');
  const governorate = formatPlace(place.governorateId);
  return alias ? `${isolated(alias)} · ${governorate}` : governorate;
}

const SuggestionRow = memo(function SuggestionRow({
  onChoose,
  ...suggestion
}: Suggestion & Pick<PlacePickerProps, 'onChoose'>): ReactNode {
  const { place, isRecent } = suggestion;
  const icon = place.kind === 'city' ? 'location-outline' : 'map-outline';
  return (
    <Touchable aria-label={formatPlace(place.id)} onPress={() => onChoose(place.id)}>
      <Row gap="md" style={styles.row}>
        <Icon name={isRecent ? 'time-outline' : icon} tone="accent" />
        <Stack gap="none" grow>
          <Text variant="strong">{formatPlace(place.id)}</Text>
          <Text variant="caption">{detailOf(suggestion)}</Text>
        </Stack>
        <Text variant="caption" numberOfLines={1} style={styles.otherName}>
          {isolated(isRtl() ? place.nameEn : place.nameAr)}
        </Text>
      </Row>
    </Touchable>
  );
});

interface PlaceSearchProps extends Pick<PlacePickerProps, 'governorates' | 'onChoose'> {
  isShown: boolean;
}

/** Apart from the modal, so that a key redraws only the field and its suggestions. */
const PlaceSearch = ({ governorates, isShown, onChoose }: PlaceSearchProps): ReactNode => {
  const [query, setQuery] = useState('');
  const recentIds = useRecentPlaces(({ placeIds }) => placeIds);
  const suggestions = suggest(query, recentIds, governorates);
  useEffect(() => {
    if (isShown) preparePlaceMatcher();
  }, [isShown]);

  return (
    <>
      {isShown && (
        <TextField
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxLength={PLACE_QUERY_LENGTH.max}
          label={t(governorates ? 'search.picker.cityOrGovernorate' : 'search.picker.city')}
          placeholder={t('search.picker.example')}
          value={query}
          onChange={setQuery}
          onSubmitEditing={() => query && suggestions[0] && onChoose(suggestions[0].place.id)}
        />
      )}
      <FlatList
        data={suggestions}
        // By position, since changing a row's words costs less than building a new row.
        keyExtractor={(_, position) => String(position)}
        renderItem={({ item }) => <SuggestionRow {...item} onChoose={onChoose} />}
        keyboardShouldPersistTaps="handled"
        windowSize={2}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState title={t('search.picker.none')} message={t('search.picker.noneHint')} />
        }
      />
    </>
  );
};

/** Fills the screen, so that suggestions stay in view above the keyboard. Works offline. */
export const PlacePickerModal = ({
  title,
  governorates,
  onChoose,
  onClose,
}: PlacePickerProps): ReactNode => {
  // Android raises no keyboard for a field that takes focus before its modal is shown.
  const [isShown, setShown] = useState(false);
  const choose = (placeId: string): void => {
    rememberPlace(placeId);
    onClose();
    onChoose(placeId);
  };

  return (
    <Overlay label={title} onShow={() => setShown(true)} onClose={onClose}>
      <Header title={title} onBack={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <PlaceSearch governorates={governorates} isShown={isShown} onChoose={choose} />
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.gutter },
  list: { paddingBottom: size.control },
  row: { paddingVertical: space.sm },
  otherName: { maxWidth: '35%' },
});
