import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { api } from './client';

/** A browser's image element cannot send the sign-in header. */
export function usePrivatePhoto(path: string): ImageSource | undefined {
  return useQuery({
    queryKey: ['privatePhoto', path],
    queryFn: async () => ({ uri: URL.createObjectURL(await api.download(path)) }),
    staleTime: 'static',
  }).data;
}
