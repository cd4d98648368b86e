// Stands in for expo-location, with its real constants.
export {
  LocationAccuracy as Accuracy,
  LocationActivityType as ActivityType,
} from 'expo-location/build/Location.types';

export const requestForegroundPermissionsAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const hasServicesEnabledAsync = jest.fn();
export const enableNetworkProviderAsync = jest.fn();
export const getLastKnownPositionAsync = jest.fn();
export const getCurrentPositionAsync = jest.fn();

const running = new Set<string>();

export const hasStartedLocationUpdatesAsync = async (task: string) => running.has(task);
export const startLocationUpdatesAsync = jest.fn(async (task: string) => void running.add(task));

export async function stopLocationUpdatesAsync(task: string) {
  if (!running.delete(task)) throw new Error(`Task '${task}' not found`);
}

export const fixAt = (latitude: number, longitude: number, timestamp = 0) => ({
  coords: { latitude, longitude },
  timestamp,
});
