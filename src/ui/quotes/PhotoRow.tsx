import type { ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../components/Flex';
import { ImageViewer } from '../components/ImageViewer';
import { Picture } from '../components/Picture';
import { Touchable } from '../components/Touchable';

interface PhotoRowProps {
  sources: ImageSource[];
  /** Smaller versions of `sources` for the row. */
  thumbnailSources?: ImageSource[];
  size: number;
  renderOverlay?: (index: number) => ReactNode;
  /** Shown after the photos. */
  children?: ReactNode;
}

/** A request's photos, each of which opens full screen. */
export function PhotoRow(props: PhotoRowProps): ReactNode {
  const { sources, thumbnailSources = sources, size, renderOverlay, children } = props;
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();

  return (
    <Row>
      {thumbnailSources.map((source, index) => (
        <View key={index}>
          <Touchable
            aria-label={t('common.images.open', { position: index + 1, total: sources.length })}
            onPress={() => setOpenIndex(index)}
          >
            <Picture
              source={source}
              label={t('quotes.photos.photo')}
              size={size}
              contentFit="cover"
            />
          </Touchable>
          {renderOverlay?.(index)}
        </View>
      ))}
      {children}
      {openIndex !== undefined && (
        <ImageViewer
          title={t('quotes.photos.title')}
          sources={sources}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </Row>
  );
}
