import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Part } from '@/core/schemas/parts';
import { usePartImageSources } from '@/hooks/useImageSources';
import { useFormatter } from '@/providers/LanguageProvider';

import { Row } from '../components/Flex';
import { ImageViewer } from '../components/ImageViewer';
import { Pager } from '../components/Pager';
import { Picture } from '../components/Picture';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme';
import { RADII, SPACING } from '../tokens';

const MAX_SIZE = 160;
const WINDOW_FRACTION = 0.3;

export function PartGallery({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const styles = useStyles();
  const sources = usePartImageSources(part.imageUrls);
  const size = Math.min(MAX_SIZE, Math.round(useWindowDimensions().width * WINDOW_FRACTION));
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function renderPicture(pageIndex: number): ReactNode {
    const source = sources[pageIndex];
    return (
      <Picture source={source} label={t('parts.image')} size={size} category={part.category} />
    );
  }

  if (sources.length === 0) return renderPicture(0);
  return (
    <View style={{ width: size, height: size }}>
      <Pager
        pageCount={sources.length}
        index={index}
        onIndexChange={setIndex}
        renderPage={(pageIndex) => (
          <Touchable
            aria-label={t('common.images.open', { position: pageIndex + 1, total: sources.length })}
            onPress={() => setIsViewerOpen(true)}
          >
            {renderPicture(pageIndex)}
          </Touchable>
        )}
      />
      {sources.length > 1 && (
        <Row gap="xs" style={styles.dots}>
          {sources.map((_, dotIndex) => (
            <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
          ))}
        </Row>
      )}
      {isViewerOpen && (
        <ImageViewer
          title={getName(part)}
          sources={sources}
          initialIndex={index}
          category={part.category}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { position: 'absolute', bottom: SPACING.xs, alignSelf: 'center', pointerEvents: 'none' },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADII.pill,
    opacity: 0.3,
    backgroundColor: colors.onAccent,
  },
  currentDot: { opacity: 1 },
}));
