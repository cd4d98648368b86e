import type { PublicProfile } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { formatName } from '../i18n/format';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { RatingSummary } from './RatingSummary';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { UserText } from './UserText';

interface PersonRowProps {
  person: PublicProfile;
  onPress?(): void;
}

/** A name with the rating and verification that make it trustworthy. */
export const PersonRow = ({ person, onPress }: PersonRowProps): ReactNode => {
  const isVerified = person.verification === 'verified';
  const row = (
    <Row gap="md">
      <Avatar person={person} />
      <Stack gap="none" grow>
        <UserText isName variant="strong">
          {formatName(person)}
        </UserText>
        {!person.isDeleted && (
          <Row wrap style={styles.standing}>
            <RatingSummary of={person} />
            <Row gap="xs">
              {isVerified && <Icon name="shield-checkmark" size={14} tone="success" />}
              <Text variant="caption" tone={isVerified ? 'success' : 'muted'}>
                {t(isVerified ? 'common.person.verified' : 'common.person.unverified')}
              </Text>
            </Row>
            {person.isSample && (
              <Text variant="caption" tone="warning">
                {t('common.person.sample')}
              </Text>
            )}
          </Row>
        )}
      </Stack>
      {onPress && <Icon name="chevron-forward" tone="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
};

const styles = StyleSheet.create({ standing: { rowGap: 0 } });
