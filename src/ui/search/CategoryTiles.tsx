import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { categorySchema } from '@/core/schemas/parts';
import { useSearchController } from '@/providers/SearchProvider';

import { Column, Row } from '../components/Flex';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { CategoryIllustration } from '../illustrations/CategoryIllustration';
import { createThemedStyles } from '../theme';
import { RADII, SPACING } from '../tokens';

const CATEGORIES = categorySchema.exclude(['other']).options;
/** The share of the window that a tile needs for its longest label at the default text size. */
const MIN_COLUMN_WIDTH = 90;

export function CategoryTiles(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { changeInput } = useSearchController();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 2, 4);

  return (
    <Column gap="sm">
      <SectionTitle title={t('search.browse')} />
      {chunk(CATEGORIES, columnCount).map((categories) => (
        <Row key={categories[0]}>
          {categories.map((category) => (
            <Touchable
              key={category}
              style={styles.tile}
              onPress={() => {
                Keyboard.dismiss();
                changeInput({ text: '', category });
              }}
            >
              <View style={styles.picture}>
                <CategoryIllustration category={category} size={52} />
              </View>
              <Text variant="caption" weight="semibold" isCentered>
                {t(`parts.categories.${category}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picture: {
    alignSelf: 'stretch',
    alignItems: 'center',
    margin: SPACING.xs,
    marginBottom: 0,
    padding: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.imageSurface,
  },
}));
