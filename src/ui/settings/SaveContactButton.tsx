import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/providers/LanguageProvider';

import type { ContactForm } from './useContactForm';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';

export function SaveContactButton({ form }: { form: ContactForm }): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { saveError, isSaving, saveContact } = form;
  const idleLabel = t(saveError ? 'common.retry' : 'settings.contact.save');
  return (
    <>
      {saveError && (
        <FieldError
          message={t('settings.contact.notSaved', { reason: formatError(saveError.code) })}
        />
      )}
      <Button
        label={isSaving ? t('settings.contact.saving') : idleLabel}
        isBusy={isSaving}
        onPress={saveContact}
      />
    </>
  );
}
