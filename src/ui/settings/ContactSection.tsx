import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_EMAIL_LENGTH } from '@/core/schemas/contact';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { NameAndPhoneFields } from './NameAndPhoneFields';
import type { ContactForm } from './useContactForm';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { Hint } from '../components/Hint';
import { SectionTitle } from '../components/SectionTitle';
import { TextField } from '../components/TextField';

export function ContactSection({ form }: { form: ContactForm }): ReactNode {
  const { t } = useTranslation();
  const { input, invalidFields, onChange, isSaved } = form;
  useAnnouncement(isSaved ? t('settings.contact.saved') : null);

  return (
    <>
      <SectionTitle title={t('settings.contact.title')} isOptional>
        {isSaved && <Badge tone="success" icon={Check} label={t('settings.contact.saved')} />}
      </SectionTitle>
      <Card>
        <NameAndPhoneFields input={input} invalidFields={invalidFields} onChange={onChange} />
        <TextField
          label={t('settings.contact.email')}
          error={
            invalidFields.includes('contactEmail') ? t('settings.contact.invalidEmail') : undefined
          }
          value={input.contactEmail}
          onChangeText={(contactEmail) => onChange({ contactEmail })}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          maxLength={MAX_EMAIL_LENGTH}
          returnKeyType="done"
          isLtr
        />
        <Hint text={t('settings.contact.hint')} />
      </Card>
    </>
  );
}
