import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';

import { MAX_DESCRIPTION_LENGTH, MAX_OE_NUMBER_LENGTH } from '@/core/schemas/quotes';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useQuoteSubmission } from '@/hooks/useQuoteSubmission';
import { Column } from '@/ui/components/Flex';
import { CODE_KEYBOARD_PROPS } from '@/ui/components/Input';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { TextField } from '@/ui/components/TextField';
import { VehicleChip } from '@/ui/garage/VehicleChip';
import { DraftPhotos } from '@/ui/quotes/DraftPhotos';
import { QuoteContact } from '@/ui/quotes/QuoteContact';
import { RadiusField } from '@/ui/quotes/RadiusField';
import { SendQuoteButton } from '@/ui/quotes/SendQuoteButton';
import { useDraftEditor } from '@/ui/quotes/useDraftEditor';
import { useVehicleAddition } from '@/ui/quotes/useVehicleAddition';
import { OPACITIES } from '@/ui/tokens';

export default function NewQuoteRoute(): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { draft, changeDraft } = useDraftEditor();
  const photoImport = usePhotoImport(draft.id);
  const submission = useQuoteSubmission(draft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { isDescriptionValid, contactInput } = submission;
  useVehicleAddition((vehicleId) => changeDraft({ vehicleId }));

  function submitForm(): void {
    setIsSubmitted(true);
    if (!isDescriptionValid) return scrollRef.current?.scrollTo({ y: 0 });
    if (!submission.isValid) return scrollRef.current?.scrollToEnd();
    Keyboard.dismiss();
    // Stores a prefilled draft that was never edited, without clearing `failure`.
    changeDraft({ failure: draft.failure });
    submission.sendDraft();
  }

  return (
    <StackScreen
      title={t('quotes.new')}
      footer={
        <SendQuoteButton
          submission={submission}
          failure={draft.failure}
          isAddingPhotos={photoImport.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        <Column
          gap="md"
          aria-hidden={submission.isSending}
          style={submission.isSending && styles.locked}
        >
          <VehicleChip
            vehicle={submission.vehicle}
            onSelect={(vehicleId) => changeDraft({ vehicleId })}
          />
          <TextField
            label={t('quotes.form.description')}
            placeholder={t('quotes.form.descriptionPlaceholder')}
            error={
              isSubmitted && !isDescriptionValid ? t('quotes.form.descriptionRequired') : undefined
            }
            value={draft.description}
            onChangeText={(description) => changeDraft({ description })}
            maxLength={MAX_DESCRIPTION_LENGTH}
            multiline
          />
          <TextField
            {...CODE_KEYBOARD_PROPS}
            label={t('parts.oeNumber')}
            value={draft.oeNumber}
            onChangeText={(oeNumber) => changeDraft({ oeNumber })}
            maxLength={MAX_OE_NUMBER_LENGTH}
            returnKeyType="done"
            isLtr
            isOptional
          />
          <DraftPhotos draft={draft} changeDraft={changeDraft} photoImport={photoImport} />
          <RadiusField
            radiusKm={draft.radiusKm}
            onChange={(radiusKm) => changeDraft({ radiusKm })}
          />
          <QuoteContact
            input={contactInput}
            invalidFields={isSubmitted ? submission.invalidContactFields : []}
            onChange={(changes) => changeDraft({ contact: { ...contactInput, ...changes } })}
            onReset={() => changeDraft({ contact: null })}
          />
        </Column>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none', opacity: OPACITIES.pressed } });
