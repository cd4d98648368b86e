import type { PublicProfile } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatName } from '../i18n/format';
import { useTint } from '../theme/accent';
import { radius } from '../theme/metrics';
import { Photo } from './Photo';
import { Text } from './Text';

export const Avatar = ({
  person,
  size = 44,
}: {
  person: PublicProfile;
  size?: number;
}): ReactNode => {
  const { fill } = useTint();
  const circle = { width: size, height: size, borderRadius: radius.round };
  if (person.photoUrl) return <Photo fileUrl={person.photoUrl} label="" style={circle} />;
  return (
    <View aria-hidden style={[circle, styles.initial, { backgroundColor: fill }]}>
      <Text variant={size > 56 ? 'title' : 'strong'} tone="accent" allowFontScaling={false}>
        {[...formatName(person)][0]?.toUpperCase()}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ initial: { alignItems: 'center', justifyContent: 'center' } });
