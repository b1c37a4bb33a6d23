import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/core/contactInput';
import type { Quote } from '@/core/schemas/quotes';
import { useMediaSources } from '@/hooks/useImageSources';
import { isolateLtr, joinDetails } from '@/i18n/text';

import { PhotoRow } from './PhotoRow';
import { QuoteHeading } from './QuoteHeading';
import { THUMBNAIL_SIZE } from './Thumbnails';
import { useQuoteDetails } from './useQuoteDetails';
import { Card } from '../components/Card';
import { CodeTag } from '../components/CodeTag';
import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';

/** What was sent, and to whom. */
export function QuoteSummary({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const details = useQuoteDetails(quote);
  const sources = useMediaSources(quote.photoKeys);
  const thumbnailSources = useMediaSources(quote.photoKeys, 'thumbnail');
  const { contactName, contactPhone, radiusKm } = quote;
  const contact = joinDetails([contactName, contactPhone && isolateLtr(formatPhone(contactPhone))]);

  return (
    <Card>
      <QuoteHeading description={quote.description} status={quote.status} details={details} />
      {quote.oeNumber !== null && (
        <Row>
          <CodeTag code={quote.oeNumber} />
        </Row>
      )}
      {sources.length > 0 && (
        <PhotoRow sources={sources} thumbnailSources={thumbnailSources} size={THUMBNAIL_SIZE} />
      )}
      <Column gap="xs">
        <Hint icon={Store} text={t('quotes.storesWithin', { count: quote.storeCount, radiusKm })} />
        <Hint icon={User} text={contact || t('quotes.contact.none')} />
      </Column>
    </Card>
  );
}
