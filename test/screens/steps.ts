import type { Page } from '@playwright/test';
import { createInstance, type ParseKeys } from 'i18next';

import type { Language } from '@/i18n/languages';
import { resources } from '@/i18n/locales';

/** An interaction that finds its control by translation key, so it works in every language. */
export type Step = (page: Page, language: Language) => Promise<void>;

type Role = 'button' | 'radio' | 'tab' | 'textbox';

const i18n = createInstance();
void i18n.init({ resources, initAsync: false });

/** Finds the first control whose name starts with the message. A placeholder matches any text. */
export function getControl(page: Page, language: Language, role: Role, key: ParseKeys) {
  const message: string = i18n.getResource(language, 'translation', key);
  const pattern = message
    .split(/\{\{.*?\}\}/)
    .map((text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
    .join('.*');
  return page.getByRole(role, { name: new RegExp(`^${pattern}`) }).first();
}

export function pressButton(key: ParseKeys): Step {
  return (page, language) => getControl(page, language, 'button', key).click();
}

export function waitForButton(key: ParseKeys): Step {
  return (page, language) => getControl(page, language, 'button', key).waitFor();
}

export function selectOption(key: ParseKeys): Step {
  return (page, language) => getControl(page, language, 'radio', key).click();
}

export function enterText(key: ParseKeys, text: string): Step {
  return (page, language) => getControl(page, language, 'textbox', key).fill(text);
}
