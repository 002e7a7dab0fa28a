import type { Language } from '../languages';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ptBr from './pt-BR.json';
import zhHans from './zh-Hans.json';

export const resources = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  de: { translation: de },
  'pt-BR': { translation: ptBr },
  it: { translation: it },
  ja: { translation: ja },
  'zh-Hans': { translation: zhHans },
} satisfies Record<Language, object>;
