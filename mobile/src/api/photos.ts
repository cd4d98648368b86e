import { api } from './client';
import { command } from './commands';

export const uploadPhoto = command('uploadPhoto');

/** A printed page cannot send the sign-in, so each photo goes inside it. */
export async function embeddedPhoto(fileUrl: string): Promise<string> {
  const photo = await api.download(`${fileUrl}?size=thumbnail`);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(photo);
  });
}
