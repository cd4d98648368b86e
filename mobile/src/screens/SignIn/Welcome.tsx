import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Skyline } from '../../components/Skyline';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { Accent } from '../../theme/accent';
import { radius, space } from '../../theme/metrics';

const PITCH = [
  ['trips', 'people'],
  ['rentals', 'car-sport'],
  ['wallet', 'shield-checkmark'],
] as const;

export const Welcome = (): ReactNode => (
  <Stack gap="sm" style={styles.welcome}>
    <Accent value="trips">
      <View style={styles.picture}>
        <Skyline headline={t('common.appName')} />
      </View>
    </Accent>
    <Text role="heading" variant="title">
      {t('common.signIn.headline')}
    </Text>
    {PITCH.map(([area, icon]) => (
      <Accent key={area} value={area}>
        <Row gap="md">
          <Icon name={icon} tone="accent" />
          <Text tone="muted" grow>
            {t(`common.signIn.pitch.${area}`)}
          </Text>
        </Row>
      </Accent>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  welcome: { paddingBottom: space.xs },
  picture: { borderRadius: radius.card, overflow: 'hidden' },
});
