import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Languages from 'lucide-react-native/icons/languages';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguageSwitch } from '@/hooks/useLanguageSwitch';

import { Logo } from '../illustrations/Logo';
import { createThemedStyles } from '../theme';
import { SPACING } from '../tokens';
import { Chip } from './Chip';
import { CONTENT_COLUMN_STYLE } from './contentColumn';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface AppHeaderProps {
  /** Without a title, the header shows the logo and the app's name instead of Back. */
  title?: string;
  hasSettingsButton?: boolean;
}

export function AppHeader({ title, hasSettingsButton = true }: AppHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const switchLanguage = useLanguageSwitch();
  const isRoot = title === undefined;

  return (
    <View style={[{ paddingTop: useSafeAreaInsets().top }, !isRoot && styles.divided]}>
      <Row gap="xs" style={[CONTENT_COLUMN_STYLE, styles.bar]}>
        <Row gap={isRoot ? 'md' : 'xs'} isFlexible>
          {isRoot ? (
            <Logo />
          ) : (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={router.back}
              style={styles.backButton}
            />
          )}
          <Text role="heading" variant={isRoot ? 'title' : 'heading'} isCompact>
            {title ?? t('common.appName')}
          </Text>
        </Row>
        <Chip
          icon={Languages}
          label={t('common.otherLanguage')}
          spokenLabel={t('common.switchLanguage')}
          onPress={switchLanguage}
          isCompact
        />
        {hasSettingsButton && (
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
            style={styles.settingsButton}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { minHeight: 56 },
  divided: { borderBottomWidth: 1, borderColor: colors.border },
  backButton: { marginStart: -SPACING.sm },
  settingsButton: { marginEnd: -SPACING.sm },
}));
