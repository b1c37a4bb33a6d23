import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Part } from '@/core/schemas/parts';
import { usePartImageSources } from '@/hooks/useImageSources';

import { Picture } from '../components/Picture';

export const PART_ROW_IMAGE_SIZE = 68;
/** On a narrow phone the image gives way to the text beside it. */
const MAX_WINDOW_FRACTION = 0.175;

export function usePartImageSize(): number {
  return Math.min(PART_ROW_IMAGE_SIZE, useWindowDimensions().width * MAX_WINDOW_FRACTION);
}

export function PartImage({ part }: { part: Pick<Part, 'imageUrls' | 'category'> }): ReactNode {
  const { t } = useTranslation();
  const [source] = usePartImageSources(part.imageUrls.slice(0, 1));
  const size = usePartImageSize();
  return <Picture source={source} label={t('parts.image')} size={size} category={part.category} />;
}
