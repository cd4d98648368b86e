import { printAsync } from 'expo-print';

/** Opens the phone's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a dialog that was closed without printing as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
