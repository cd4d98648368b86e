import Constants from 'expo-constants';

// In development the server runs on the computer that serves the app's code.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:3000`;
