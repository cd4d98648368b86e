export const SERVER_URL =
  process.env.EXPO_PUBLIC_SERVER_URL ??
  (__DEV__ ? `http://${location.hostname}:3000` : location.origin);
