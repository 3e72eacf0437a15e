import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import * as en from './en'

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React shows every string as text, so nothing needs escaping.
  interpolation: { escapeValue: false }
})
