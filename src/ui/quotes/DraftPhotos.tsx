import { router } from 'expo-router';
import without from 'lodash/without';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MAX_QUOTE_PHOTO_COUNT } from '@/core/schemas/quotes';
import { useDraftPhotoSources } from '@/hooks/useImageSources';
import type { PhotoImport } from '@/hooks/usePhotoImport';
import { useServices } from '@/providers/ServicesProvider';

import { useContentWidth } from '../components/contentColumn';
import { Column } from '../components/Flex';
import { Icon } from '../components/Icon';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, useColors } from '../theme';
import { RADII, SIZES, SPACING } from '../tokens';
import { PhotoRow } from './PhotoRow';
import { PhotoSourceSheet, type PhotoSource } from './PhotoSourceSheet';
import type { DraftEditor } from './useDraftEditor';

const REMOVE_BUTTON_SIZE = 26;

interface DraftPhotosProps extends DraftEditor {
  photoImport: PhotoImport;
}

export function DraftPhotos({ draft, changeDraft, photoImport }: DraftPhotosProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { photos } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fileNames = draft.photoFileNames;
  const size = Math.floor((useContentWidth() + SPACING.sm) / MAX_QUOTE_PHOTO_COUNT - SPACING.sm);

  function addPhotos(source: PhotoSource): void {
    setIsSheetOpen(false);
    // Stores a new draft, because `photoImport` attaches photos only to a stored one.
    changeDraft({});
    if (source === 'camera') {
      router.navigate({ pathname: '/quotes/camera', params: { draftId: draft.id } });
    } else {
      photoImport.mutate(() => photos.pickFromGallery(MAX_QUOTE_PHOTO_COUNT - fileNames.length));
    }
  }

  function removePhoto(fileName: string | undefined): void {
    if (fileName === undefined) return;
    changeDraft({ photoFileNames: without(fileNames, fileName) });
    photos.deletePhoto(fileName);
  }

  return (
    <Column gap="xs">
      <SectionTitle title={t('quotes.photos.title')} isOptional isHeading={false}>
        <Text variant="caption" color="textMuted">
          {t('quotes.photos.usage', { used: fileNames.length, limit: MAX_QUOTE_PHOTO_COUNT })}
        </Text>
      </SectionTitle>
      <PhotoRow
        sources={useDraftPhotoSources(fileNames)}
        size={size}
        renderOverlay={(index) => (
          <Touchable
            aria-label={t('quotes.photos.remove', { position: index + 1 })}
            hitSlop={(SIZES.touchTarget - REMOVE_BUTTON_SIZE) / 2}
            onPress={() => removePhoto(fileNames[index])}
            style={styles.removeButton}
          >
            <Icon icon={X} size={16} color="onInverse" />
          </Touchable>
        )}
      >
        {fileNames.length < MAX_QUOTE_PHOTO_COUNT && (
          <Touchable
            disabled={photoImport.isPending}
            onPress={() => setIsSheetOpen(true)}
            style={[styles.addButton, { width: size, minHeight: size }]}
          >
            {photoImport.isPending ? (
              <ActivityIndicator aria-hidden color={colors.text} />
            ) : (
              <Icon icon={Camera} size={24} />
            )}
            <Text variant="control" isCentered>
              {t('quotes.photos.add')}
            </Text>
          </Touchable>
        )}
      </PhotoRow>
      {isSheetOpen && (
        <PhotoSourceSheet onSelect={addPhotos} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.button,
    borderColor: colors.controlBorder,
  },
  removeButton: {
    position: 'absolute',
    top: 6,
    end: 6,
    alignItems: 'center',
    justifyContent: 'center',
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceInverse,
  },
}));
