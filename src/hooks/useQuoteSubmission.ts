import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { parseContactInput, type ContactField, type ContactInput } from '@/core/contactInput';
import { newQuoteSchema } from '@/core/schemas/quotes';
import type { Vehicle } from '@/core/schemas/vehicles';
import { useSubmissionActor, useSubmissionSelector } from '@/providers/QuoteSubmissionProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import type { QuoteDraft } from '@/services/quotes/draftStore';
import { createQuoteSubmission } from '@/services/quotes/submission';

import { useApi } from './useApi';
import { useIsOnline } from './useIsOnline';
import { useLocation } from './useLocation';
import { useSavedContact } from './useSavedContact';
import { useVehicles } from './useVehicles';

export interface DraftSubmission {
  /** Null when the draft has no vehicle, or its vehicle has been deleted. */
  vehicle: Vehicle | null;
  contactInput: ContactInput;
  invalidContactFields: ContactField[];
  isDescriptionValid: boolean;
  isValid: boolean;
  isSending: boolean;
  /** The uploaded percentage while this draft's photos upload, else null. */
  uploadPercent: number | null;
  /** Why the draft cannot be sent now. */
  blocker: 'offline' | 'otherRequest' | null;
  /** Sends a valid draft. Without a location it opens the picker instead. */
  sendDraft(): void;
}

export function useQuoteSubmission(draft: QuoteDraft): DraftSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const api = useApi();
  const { store, queryClient } = useRuntime();
  const { photos } = useServices();
  const location = useLocation();
  const isOnline = useIsOnline();
  const savedContact = useSavedContact();
  const vehicle = useVehicles().data?.items.find(({ id }) => id === draft.vehicleId) ?? null;
  const actor = useSubmissionActor();
  const snapshot = useSubmissionSelector((state) => state);

  // Stores never see the e-mail, so a draft does not hold it.
  const contactInput = draft.contact ?? { ...savedContact, contactEmail: '' };
  const { contact, invalidFields } = parseContactInput(contactInput);
  const isDescriptionValid = newQuoteSchema.shape.description.safeParse(draft.description).success;
  const isValid = isDescriptionValid && contact !== undefined;

  const isActorBusy = snapshot.matches('sending');
  const isSending = isActorBusy && snapshot.context.submission?.draftId === draft.id;
  const isUploading =
    isSending && draft.photoFileNames.length > 0 && snapshot.matches({ sending: 'uploading' });
  const busyBlocker = isActorBusy && !isSending ? 'otherRequest' : null;

  // The screen that started the request shows its failure itself.
  function reportFailure(): void {
    if (!navigation.isFocused()) showSnackbar({ text: t('quotes.failures.background') });
  }

  function sendDraft(): void {
    if (!isValid) return;
    if (!location) return router.navigate('/location');
    const dependencies = { api, store, queryClient, photos, onFailure: reportFailure };
    const submission = createQuoteSubmission(dependencies, draft, {
      description: draft.description,
      oeNumber: draft.oeNumber,
      radiusKm: draft.radiusKm,
      lat: location.lat,
      lng: location.lng,
      vehicleId: vehicle?.id,
      contactName: contact.contactName,
      contactPhone: contact.contactPhone,
    });
    actor.send({ type: 'draft.send', submission });
  }

  return {
    vehicle,
    contactInput,
    invalidContactFields: invalidFields,
    isDescriptionValid,
    isValid,
    isSending,
    uploadPercent: isUploading ? Math.round(snapshot.context.uploadProgress * 100) : null,
    blocker: isOnline ? busyBlocker : 'offline',
    sendDraft,
  };
}
