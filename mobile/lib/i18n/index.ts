import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { car } from './strings/car';
import { card } from './strings/card';
import { device } from './strings/device';
import { map } from './strings/map';
import { menus } from './strings/menus';
import { notices } from './strings/notices';
import { pages } from './strings/pages';
import { welcome } from './strings/welcome';

const stringsIn = <Language extends 'en' | 'es'>(language: Language) => ({
  car: car[language],
  device: device[language],
  drive: { ...card[language], ...map[language], ...notices[language], ...welcome[language] },
  pages: { ...menus[language], ...pages[language] },
});
const en = stringsIn('en');
const es = stringsIn('es');

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Whoever sets a phone to one of Spain's other languages reads Spanish more easily than English. */
const SPANISH_READERS = ['es', 'gl', 'ca', 'eu'];

function deviceLanguage() {
  const preferred = getLocales()
    .map((locale) => locale.languageCode ?? '')
    .find((code) => code === 'en' || SPANISH_READERS.includes(code));
  return preferred === undefined || preferred === 'en' ? 'en' : 'es';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: deviceLanguage(),
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});
