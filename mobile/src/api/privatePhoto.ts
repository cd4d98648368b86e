import type { ImageSource } from 'expo-image';
import { useSession } from '../storage/session';
import { SERVER_URL } from './serverUrl';

export function usePrivatePhoto(path: string): ImageSource | undefined {
  const token = useSession((session) => session.token);
  return { uri: SERVER_URL + path, headers: { Authorization: `Bearer ${token}` } };
}
