import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone, parseContactInput } from '@/core/contactInput';
import { isolateLtr, joinDetails } from '@/i18n/text';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { Icon } from '../components/Icon';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { NameAndPhoneFields, type NameAndPhoneFieldsProps } from '../settings/NameAndPhoneFields';

interface QuoteContactProps extends NameAndPhoneFieldsProps {
  /** Returns to the details from Settings. */
  onReset: () => void;
}

/** The name and phone that go with one request. Changing them leaves Settings as it is. */
export function QuoteContact({ onReset, ...props }: QuoteContactProps): ReactNode {
  const { t } = useTranslation();
  const { contact } = parseContactInput(props.input);
  const [isEditing, setIsEditing] = useState(contact === undefined);

  function omitContact(): void {
    props.onChange({ contactName: '', contactPhone: '' });
    setIsEditing(false);
  }

  if (isEditing) {
    return (
      <Card>
        <SectionTitle title={t('settings.contact.title')}>
          <Button variant="plain" label={t('quotes.contact.omit')} onPress={omitContact} />
        </SectionTitle>
        <NameAndPhoneFields {...props} />
        <Hint text={t('quotes.contact.scope')} />
      </Card>
    );
  }

  const phone = contact?.contactPhone && isolateLtr(formatPhone(contact.contactPhone));
  const [title, detail] = [contact?.contactName, phone].filter(Boolean);
  return (
    <Card>
      <Row gap="md">
        <Icon icon={User} />
        <Column accessible isFlexible>
          <Text variant="label">{title ?? t('quotes.contact.none')}</Text>
          <Hint
            text={
              title
                ? joinDetails([detail, t('quotes.contact.shown')])
                : t('quotes.contact.noneHint')
            }
          />
        </Column>
        <Button
          variant="plain"
          label={t(title ? 'quotes.contact.edit' : 'quotes.contact.add')}
          spokenLabel={t(title ? 'quotes.contact.editSpoken' : 'quotes.contact.addSpoken')}
          onPress={() => {
            if (!title) onReset();
            setIsEditing(true);
          }}
        />
      </Row>
    </Card>
  );
}
