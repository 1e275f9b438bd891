import { createInstance } from 'i18next';
import { englishCatalogue } from './en/catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalogue };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishCatalogue } },
  initAsync: false,
  // React Native renders no HTML, so escaping would corrupt names such as "St. Joseph's Ch".
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
