import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'token';

export const loadToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);
export const saveToken = (token: string): Promise<void> => AsyncStorage.setItem(KEY, token);
export const forgetToken = (): Promise<void> => AsyncStorage.removeItem(KEY);
