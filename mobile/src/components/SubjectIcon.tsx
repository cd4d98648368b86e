import type { SubjectKind } from '@intercity/domain/subject';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Accent } from '../theme/accent';
import { type AccentName, accents } from '../theme/colors';
import { radius } from '../theme/metrics';
import { Icon, type IconName } from './Icon';

const LOOKS: Record<SubjectKind, [IconName, AccentName]> = {
  trip: ['navigate', 'trips'],
  booking: ['ticket', 'trips'],
  car: ['car-sport', 'rentals'],
  rental: ['key', 'rentals'],
  service_request: ['cube', 'services'],
  top_up: ['arrow-down', 'wallet'],
  withdrawal: ['arrow-up', 'wallet'],
  document: ['id-card', 'profile'],
  case: ['flag', 'profile'],
  user: ['person', 'profile'],
};

/** A record's kind, in the colour of the tab that it belongs to. */
export const SubjectIcon = ({ kind }: { kind: SubjectKind }): ReactNode => {
  const [icon, accent] = LOOKS[kind];
  return (
    <View style={[styles.circle, { backgroundColor: accents[accent].fill }]}>
      <Accent value={accent}>
        <Icon name={icon} tone="accent" />
      </Accent>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
