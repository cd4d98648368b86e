import type { Route } from '@intercity/domain/trip-search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { boxStyles, Field } from '../../components/inputs/Field';
import { Divider, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { formatPlace } from '../../i18n/format';
import { space } from '../../theme/metrics';
import { largestScale } from '../../theme/typography';
import { RouteEnd } from './RouteEnd';

const ROW_HEIGHT = 50;

interface RouteFieldsProps {
  route: Route;
  error?: string;
  onChoose(end: keyof Route): void;
  onChange(route: Route): void;
}

export const RouteFields = ({ route, error, onChoose, onChange }: RouteFieldsProps): ReactNode => {
  const fieldFor = (end: keyof Route): ReactNode => {
    const [label, name] = [t(`search.form.${end}.label`), route[end] && formatPlace(route[end])];
    return (
      <RouteEnd end={end} lineHeight={ROW_HEIGHT}>
        <Touchable
          aria-label={name ? `${label}: ${name}` : label}
          onPress={() => onChoose(end)}
          style={styles.end}
        >
          <Row>
            <Text variant="caption" maxFontSizeMultiplier={largestScale.tight} style={styles.label}>
              {label}
            </Text>
            <Text
              variant={name ? 'heading' : 'body'}
              tone={name ? 'plain' : 'muted'}
              maxFontSizeMultiplier={largestScale.header}
              grow
            >
              {name || t(`search.form.${end}.question`)}
            </Text>
          </Row>
        </Touchable>
        {end === 'originPlaceId' && <Divider />}
      </RouteEnd>
    );
  };

  return (
    <Field error={error}>
      <View style={[boxStyles.box, styles.box, error !== undefined && boxStyles.invalid]}>
        <Stack gap="none" grow>
          {fieldFor('originPlaceId')}
          {fieldFor('destPlaceId')}
        </Stack>
        <IconButton
          icon="swap-vertical"
          tone="accent"
          label={t('search.form.swap')}
          onPress={() =>
            onChange({ originPlaceId: route.destPlaceId, destPlaceId: route.originPlaceId })
          }
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { paddingEnd: space.sm },
  end: { minHeight: ROW_HEIGHT },
  label: { minWidth: 32, flexShrink: 0 },
});
