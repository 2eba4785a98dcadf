import {createInstance, type i18n} from 'i18next';
import type {Settings} from '../rules/records';
import * as en from './en';
import * as zh from './zh';

export type Language = 'en' | 'zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const instances: Partial<Record<Language, i18n>> = {};

/** One fixed instance per language, so that screens, reminders and the PDF cannot disagree. */
export function i18nFor(language: Language): i18n {
  if (!instances[language]) {
    const instance = createInstance();
    instance.init({
      lng: language,
      resources: {[language]: {translation: {...{en, zh}[language]}}},
      initAsync: false,
      // Text is escaped where it becomes HTML: in the PDF and in Android's notifications.
      interpolation: {escapeValue: false},
    });
    instances[language] = instance;
  }
  return instances[language];
}

export function pickLanguage(
  setting: Settings['language'],
  deviceTags: readonly string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return deviceTags.find(tag => /^(en|zh)\b/.test(tag))?.startsWith('zh')
    ? 'zh'
    : 'en';
}
