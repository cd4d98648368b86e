/** React Native's FormData takes a file's address in place of its content. */
export async function localFile(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
