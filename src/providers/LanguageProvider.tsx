import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/core/schemas/common';
import { createI18n } from '@/i18n';
import { createFormatter, type Formatter } from '@/i18n/formatter';

import { createRequiredContext } from './createRequiredContext';

const [LanguageContext, useLanguage] = createRequiredContext<Language>('LanguageProvider');
const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('LanguageProvider');
export { useFormatter, useLanguage };

export function useIsRtl(): boolean {
  return useLanguage() === 'ar';
}

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps): ReactNode {
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(() => createFormatter(i18n.t, language), [i18n, language]);
  return (
    <LanguageContext value={language}>
      <FormatterContext value={formatter}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </FormatterContext>
    </LanguageContext>
  );
}
