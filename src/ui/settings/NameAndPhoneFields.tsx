import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactField, ContactInput } from '@/core/contactInput';
import { MAX_CONTACT_NAME_LENGTH } from '@/core/schemas/contact';

import { PhoneField } from './PhoneField';
import { TextField } from '../components/TextField';

export interface NameAndPhoneFieldsProps {
  input: ContactInput;
  invalidFields: ContactField[];
  onChange: (changes: Partial<ContactInput>) => void;
}

/** The contact fields that Settings and a quote request have in common. */
export function NameAndPhoneFields(props: NameAndPhoneFieldsProps): ReactNode {
  const { input, invalidFields, onChange } = props;
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('settings.contact.name')}
        value={input.contactName}
        onChangeText={(contactName) => onChange({ contactName })}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        maxLength={MAX_CONTACT_NAME_LENGTH}
        returnKeyType="done"
      />
      <PhoneField
        input={input}
        error={
          invalidFields.includes('contactPhone') ? t('settings.contact.invalidPhone') : undefined
        }
        onChange={onChange}
      />
    </>
  );
}
