import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { parseContactInput, type ContactField, type ContactInput } from '@/core/contactInput';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useSavedContact } from '@/hooks/useSavedContact';
import { useUpdateSession } from '@/hooks/useSession';
import { useSessionEvent } from '@/hooks/useSessionEvent';
import { useServices } from '@/providers/ServicesProvider';
import type { ApiError } from '@/services/api/apiError';

import type { NameAndPhoneFieldsProps } from './NameAndPhoneFields';

export interface ContactForm extends NameAndPhoneFieldsProps {
  hasEdits: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveError: ApiError | null;
  saveContact(): void;
}

export function useContactForm(): ContactForm {
  const { haptics } = useServices();
  const savedInput = useSavedContact();
  const update = useUpdateSession();
  // Edits override the saved values, so that a late response never replaces what was typed.
  const [edits, setEdits] = useState<Partial<ContactInput>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const input = { ...savedInput, ...edits };
  const savedContact = parseContactInput(savedInput).contact;
  const { contact, invalidFields } = parseContactInput(input);
  const hasEdits = !isEqual(contact, savedContact);

  useDiscardPrompt(hasEdits);
  useSessionEvent((event) => {
    if (event === 'loggedOut' || event === 'deviceErased') setEdits({});
    if (event === 'expired' && update.isSuccess) update.reset();
  });

  function changeInput(changes: Partial<ContactInput>): void {
    setEdits((currentEdits) => ({ ...currentEdits, ...changes }));
    if (!update.isPending) update.reset();
  }

  function saveContact(): void {
    setIsSubmitted(true);
    // On a small phone the keyboard would cover a field's error.
    Keyboard.dismiss();
    if (!contact) return;
    // Only the changed fields are sent: the others may not have loaded, and must not be cleared.
    const changes = pickBy(
      contact,
      (value, field) => value !== savedContact?.[field as ContactField],
    );
    update.mutate(changes, {
      onSuccess() {
        haptics.playSuccess();
        setIsSubmitted(false);
        setEdits((currentEdits) => (currentEdits === edits ? {} : currentEdits));
      },
    });
  }

  return {
    input,
    invalidFields: isSubmitted ? invalidFields : [],
    onChange: changeInput,
    hasEdits,
    isSaving: update.isPending,
    // After an error, the edits match the saved values when only the response was lost.
    isSaved: (update.isSuccess || update.isError) && !hasEdits,
    saveError: update.error,
    saveContact,
  };
}
