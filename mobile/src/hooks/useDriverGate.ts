import { useNavigation } from '@react-navigation/native';
import { useMe } from '../api/account';

/** Runs what only a verified driver may do, and takes anyone else to Verification. */
export function useDriverGate(): (proceed: () => void) => void {
  const navigation = useNavigation();
  const { driverVerified } = useMe();
  return (proceed) =>
    driverVerified ? proceed() : navigation.navigate('Verification', { goal: 'drive' });
}
