export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => onChange(navigator.onLine), watching);
  }
  return () => watching.abort();
}
