import { localFile } from './localFile';

/** The body of an upload. */
export async function photoForm(
  uri: string,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await localFile(uri));
  return form;
}
