import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/socket';
import { t } from '../i18n';
import { tints } from '../theme/colors';
import { space } from '../theme/metrics';
import { largestScale } from '../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { UserText } from './UserText';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the far end. */
  actions?: ReactNode;
  onBack?(): void;
}

// A header never scrolls away, so it must leave room for the screen.
const FITTED = { numberOfLines: 2, maxFontSizeMultiplier: largestScale.header };

const OfflineStrip = (): ReactNode => (
  <Row role="status" gap="xs" style={styles.offline}>
    <Icon name="cloud-offline" size={14} tone="danger" />
    <Text variant="label" tone="danger">
      {t('common.offline.badge')}
    </Text>
  </Row>
);

export const Header = ({ title, subtitle, actions, onBack }: HeaderProps): ReactNode => {
  const isOnline = useIsOnline();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <Row style={[styles.header, { paddingTop: top + space.md }]}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <Stack gap="none" grow>
          <UserText isName role="heading" variant={onBack ? 'heading' : 'title'} {...FITTED}>
            {title}
          </UserText>
          {subtitle !== undefined && (
            <Text variant="caption" {...FITTED}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
      {!isOnline && <OfflineStrip />}
    </>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  offline: { marginBottom: space.sm, justifyContent: 'center', backgroundColor: tints.danger.fill },
});
