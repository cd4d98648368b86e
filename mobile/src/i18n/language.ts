import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { create } from 'zustand';
import { currentLanguage, type Language } from '.';
import { applyDirection } from './direction';

const STORAGE_KEY = 'language';

export const useLanguage = create<Language>(currentLanguage);

async function speak(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await applyDirection();
  useLanguage.setState(language, true);
}

/** The person's own choice, or else the device's. */
export async function restoreLanguage(): Promise<void> {
  const preferred = (await AsyncStorage.getItem(STORAGE_KEY)) ?? getLocales()[0].languageCode;
  await speak(preferred === 'ar' ? 'ar' : 'en');
}

export async function chooseLanguage(language: Language): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, language);
  await speak(language);
}
