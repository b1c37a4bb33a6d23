import type { ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../components/Flex';
import { Picture } from '../components/Picture';

export const THUMBNAIL_SIZE = 52;

export function Thumbnails({ sources }: { sources: ImageSource[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      {sources.map((source, index) => (
        <Picture
          key={index}
          source={source}
          label={t('quotes.photos.photo')}
          size={THUMBNAIL_SIZE}
          contentFit="cover"
        />
      ))}
    </Row>
  );
}
