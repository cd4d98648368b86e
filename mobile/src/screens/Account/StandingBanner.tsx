import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/account';
import { Callout } from '../../components/Callout';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useTint } from '../../theme/accent';
import { radius, space } from '../../theme/metrics';
import { largestScale } from '../../theme/typography';
import { SupportRow } from './SupportRow';
import { STAGE_LOOKS, useIdentityStage } from './verification/useIdentityStage';

/** Shown on every tab while the account is unverified or suspended. */
export const StandingBanner = (): ReactNode => {
  const navigation = useNavigation();
  const { isSuspended } = useMe();
  const stage = useIdentityStage();
  const { tone, icon } = STAGE_LOOKS[stage];
  const { fill } = useTint(tone);

  if (isSuspended) {
    return (
      <View style={styles.margins}>
        <Callout tone="danger" icon="lock-closed" message={t('account.banner.suspended')}>
          <SupportRow />
        </Callout>
      </View>
    );
  }
  if (stage === 'verified') return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('Verification')}
      style={[styles.margins, styles.banner, { backgroundColor: fill }]}
    >
      <Row>
        <Icon name={icon} tone={tone} />
        <Text variant="label" tone={tone} grow maxFontSizeMultiplier={largestScale.header}>
          {t(`account.banner.${stage}`)}
        </Text>
        <Icon name="chevron-forward" size={16} tone={tone} />
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  margins: { marginHorizontal: space.gutter, marginBottom: space.xs },
  banner: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.control },
});
