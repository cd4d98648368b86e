import type { PublicProfile } from '@intercity/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PersonRow } from './PersonRow';

/** A person's row that opens their profile and reviews. */
export const PersonLink = ({ person }: { person: PublicProfile }): ReactNode => {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('Person', { userId: person.id });
  return <PersonRow person={person} onPress={person.isDeleted ? undefined : open} />;
};
