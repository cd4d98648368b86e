import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPlace } from '../../../i18n/format';
import { colors } from '../../../theme/colors';
import { space } from '../../../theme/metrics';
import { Icon } from '../../Icon';
import { Stack } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { detailOf, type Suggestion } from './suggestions';

interface SuggestionRowProps extends Partial<Suggestion> {
  onChoose(placeId: string): void;
}

/** Without a place it waits unseen, since changing its words costs less than building a row. */
export const SuggestionRow = memo(function SuggestionRow({
  place,
  alias,
  isRecent,
  onChoose,
}: SuggestionRowProps): ReactNode {
  const name = place && formatPlace(place.id);
  const icon = place?.kind === 'governorate' ? 'map-outline' : 'location-outline';
  return (
    <Touchable
      aria-label={name}
      onPress={() => place && onChoose(place.id)}
      style={place ? styles.row : styles.unused}
    >
      <Icon name={isRecent ? 'time-outline' : icon} tone="accent" />
      <Stack gap="none" grow>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{place && detailOf({ place, alias })}</Text>
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  unused: { display: 'none' },
});
