import type { ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Category } from '@/core/schemas/parts';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { useLanguage } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { getDirection } from '@/services/language';

import { createThemedStyles } from '../theme';
import { SPACING } from '../tokens';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Pager } from './Pager';
import { Picture } from './Picture';
import { Text } from './Text';

interface ImageViewerProps {
  title: string;
  sources: ImageSource[];
  initialIndex: number;
  category?: Category;
  onClose: () => void;
}

/** Shows images over the whole screen while it is mounted. */
export function ImageViewer(props: ImageViewerProps): ReactNode {
  const { title, sources, initialIndex, category, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { DirectionView } = useServices().layoutDirection;
  const [index, setIndex] = useState(initialIndex);
  const total = sources.length;
  const formatPosition = (imageIndex: number): string =>
    t('common.images.position', { position: imageIndex + 1, total });
  useCloseOnBlur(onClose);

  return (
    <Modal aria-label={title} animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <DirectionView direction={getDirection(useLanguage())}>
        <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row isSpread style={styles.bar}>
            <Text role="heading" variant="heading" color="onInverse" numberOfLines={2}>
              {title}
            </Text>
            <IconButton icon={X} color="onInverse" label={t('common.close')} onPress={onClose} />
          </Row>
          <Pager
            pageCount={total}
            index={index}
            onIndexChange={setIndex}
            renderPage={(pageIndex) => (
              <View style={styles.page}>
                <Picture
                  source={sources[pageIndex]}
                  label={formatPosition(pageIndex)}
                  size="100%"
                  category={category}
                />
              </View>
            )}
          />
          <Row isSpread style={styles.bar}>
            {total > 1 && (
              <>
                <IconButton
                  icon={ChevronLeft}
                  color="onInverse"
                  label={t('common.images.previous')}
                  onPress={() => setIndex((index + total - 1) % total)}
                />
                <Text color="onInverse">{formatPosition(index)}</Text>
                <IconButton
                  icon={ChevronRight}
                  color="onInverse"
                  label={t('common.images.next')}
                  onPress={() => setIndex((index + 1) % total)}
                />
              </>
            )}
          </Row>
        </View>
      </DirectionView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.surfaceInverse },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  page: { flex: 1, paddingHorizontal: SPACING.sm },
}));
