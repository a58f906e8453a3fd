import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from '../config/languages';
import deChild from './de/child.json';
import deColoring from './de/coloring.json';
import deParent from './de/parent.json';
import enChild from './en/child.json';
import enColoring from './en/coloring.json';
import enParent from './en/parent.json';
import esChild from './es/child.json';
import esColoring from './es/coloring.json';
import esParent from './es/parent.json';

export const i18n = createInstance();

i18n.init({
  resources: {
    en: { translation: { ...enChild, ...enParent, coloring: enColoring } },
    de: { translation: { ...deChild, ...deParent, coloring: deColoring } },
    es: { translation: { ...esChild, ...esParent, coloring: esColoring } },
  },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, so HTML escapes would be visible.
  interpolation: { escapeValue: false },
});

export function translateError(errorCode) {
  return i18n.t([`errors.${errorCode}`, 'errors.unknown']);
}
