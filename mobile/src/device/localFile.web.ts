export async function localFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
