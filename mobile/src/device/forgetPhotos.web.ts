/** A browser keeps no copy of a chosen photo. */
export async function forgetPhotos(): Promise<void> {}
