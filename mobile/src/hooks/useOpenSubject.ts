import type { Details } from '@intercity/domain/refusal';
import type { Subject } from '@intercity/domain/subject';
import { useNavigation } from '@react-navigation/native';

/** Opens the record that a notification or a transaction is about. */
export function useOpenSubject(): (subject: Subject, details?: Details) => void {
  const { navigate } = useNavigation();
  return ({ kind, id }, details = {}) => {
    switch (kind) {
      case 'trip':
        if (details.role === 'driver') return navigate('DriverTrip', { tripId: id });
        return navigate('TripDetail', {
          tripId: id,
          fromPlaceId: details.fromPlaceId?.toString(),
          toPlaceId: details.toPlaceId?.toString(),
          seats: details.seats?.toString(),
        });
      case 'booking':
        return navigate('Booking', { bookingId: id });
      case 'car':
        return navigate('CarDetail', { carId: id });
      case 'rental':
        return navigate('Rental', { rentalId: id });
      case 'service_request':
        return navigate('ServiceRequest', { requestId: id });
      case 'top_up':
        return navigate('TopUpReceipt', { topUpId: id });
      case 'withdrawal':
        return navigate('Withdrawal', { withdrawalId: id });
      case 'document':
        return navigate('Verification');
      case 'user':
        return navigate('Person', { userId: id });
      case 'case':
        // Only operators see a case; the notice itself says how it ended.
        return navigate('Notifications');
    }
  };
}
