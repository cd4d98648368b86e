import { matchPlaces, PLACE_QUERY_LENGTH, type PlaceMatch } from '@intercity/domain/place-matcher';
import { placeOf } from '@intercity/domain/places';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { isRtl, t } from '../../i18n';
import { formatPlace, isolated } from '../../i18n/format';
import { rememberPlace, useRecentPlaces } from '../../storage/recentPlaces';
import { size, space } from '../../theme/metrics';
import { AppFrame } from '../AppFrame';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Icon } from '../Icon';
import { Divider, Row, Stack } from '../Layout';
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

function suggest(query: string, recentIds: string[]): Suggestion[] {
  const matches = matchPlaces(query);
  if (query.trim()) return matches;
  return [
    ...recentIds.map((id) => ({ place: placeOf(id), isRecent: true })),
    ...matches.filter(({ place }) => !recentIds.includes(place.id)),
  ];
}

function detailOf({ place, alias }: Suggestion): string {
  if (place.kind === 'governorate') return t('search.picker.wholeGovernorate');
  const governorate = formatPlace(place.governorateId);
  return alias ? `${isolated(alias)} · ${governorate}` : governorate;
}

const SuggestionRow = ({ onPress, ...suggestion }: Suggestion & { onPress(): void }): ReactNode => {
  const { place, isRecent } = suggestion;
  const icon = place.kind === 'city' ? 'location-outline' : 'map-outline';
  return (
    <Touchable aria-label={formatPlace(place.id)} onPress={onPress} style={styles.row}>
      <Row gap="md">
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
};

/** Fills the screen, so that suggestions stay in view above the keyboard. Works offline. */
export const PlacePickerModal = ({
  title,
  governorates,
  onChoose,
  onClose,
}: PlacePickerProps): ReactNode => {
  const [query, setQuery] = useState('');
  // Android raises no keyboard for a field that takes focus before its modal is shown.
  const [isShown, setShown] = useState(false);
  const recentIds = useRecentPlaces(({ placeIds }) => placeIds);
  const suggestions = useMemo(
    () => suggest(query, recentIds).filter(({ place }) => governorates || place.kind === 'city'),
    [query, recentIds, governorates],
  );
  const choose = ({ place }: Suggestion): void => {
    rememberPlace(place.id);
    onClose();
    onChoose(place.id);
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <AppFrame>
        <Header title={title} onBack={onClose} />
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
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
              onSubmitEditing={() => query && suggestions[0] && choose(suggestions[0])}
            />
          )}
          <FlatList
            data={suggestions}
            keyExtractor={({ place }) => place.id}
            renderItem={({ item }) => <SuggestionRow {...item} onPress={() => choose(item)} />}
            keyboardShouldPersistTaps="handled"
            windowSize={3}
            contentContainerStyle={styles.list}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyState title={t('search.picker.none')} message={t('search.picker.noneHint')} />
            }
          />
        </KeyboardAvoidingView>
      </AppFrame>
    </Modal>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.gutter },
  list: { paddingBottom: size.control },
  row: { paddingVertical: space.sm },
  otherName: { maxWidth: '35%' },
});
