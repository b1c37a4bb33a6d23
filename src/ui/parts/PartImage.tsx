import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Part } from '@/core/schemas/parts';
import { usePartImageSources } from '@/hooks/useImageSources';

import { Picture } from '../components/Picture';

export const PART_ROW_IMAGE_SIZE = 76;
/** On a narrow phone the image gives way to the text beside it. */
const MAX_WINDOW_FRACTION = 0.2;

export function PartImage({ part }: { part: Pick<Part, 'imageUrls' | 'category'> }): ReactNode {
  const { t } = useTranslation();
  const [source] = usePartImageSources(part.imageUrls.slice(0, 1));
  const size = Math.min(PART_ROW_IMAGE_SIZE, useWindowDimensions().width * MAX_WINDOW_FRACTION);
  return <Picture source={source} label={t('parts.image')} size={size} category={part.category} />;
}
