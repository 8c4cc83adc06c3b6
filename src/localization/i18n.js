import { createInstance } from 'i18next';
import en from './en.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings go to native text, never to HTML.
  interpolation: { escapeValue: false },
});

export const t = i18n.t.bind(i18n);
