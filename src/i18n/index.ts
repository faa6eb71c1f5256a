import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React renders strings as text. Code that builds HTML escapes the finished string.
  interpolation: { escapeValue: false },
});
