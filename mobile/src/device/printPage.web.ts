const FRAME_ID = 'printed-page';

/** In a browser, expo-print would print the screen instead of the page that it is given. */
export async function printPage(html: string): Promise<void> {
  // Some browsers print after `print` returns, so a frame stays until the next one replaces it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
