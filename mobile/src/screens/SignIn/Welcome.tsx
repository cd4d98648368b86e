import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { Accent } from '../../theme/accent';
import { space } from '../../theme/metrics';

const PITCH = [
  ['trips', 'people'],
  ['rentals', 'car-sport'],
  ['wallet', 'shield-checkmark'],
] as const;

export const Welcome = (): ReactNode => (
  <Stack gap="sm" style={styles.welcome}>
    <Accent value="trips">
      <Text variant="heading" tone="accent">
        {t('common.appName')}
      </Text>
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

const styles = StyleSheet.create({ welcome: { paddingVertical: space.md } });
