import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatter } from '@/providers/LanguageProvider';

import { createThemedStyles } from '../theme';
import { SPACING } from '../tokens';
import { CONTENT_COLUMN_STYLE } from './contentColumn';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

/** `savedAt` is when the data on screen was fetched, if it cannot be refreshed. */
export function OfflineBanner({ savedAt }: { savedAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const styles = useStyles();
  const nowMs = useCurrentTime();
  const isOnline = useIsOnline();
  if (isOnline && savedAt === null) return null;

  return (
    <View accessible role="status" style={styles.banner}>
      <Row style={CONTENT_COLUMN_STYLE}>
        <Icon icon={WifiOff} size={16} color="warning" />
        <Text variant="caption" weight="semibold" color="warning">
          {savedAt === null
            ? t('common.offline')
            : t('common.offlineCopy', { age: formatAge(nowMs - savedAt) })}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { paddingVertical: SPACING.sm, backgroundColor: colors.warningSurface },
}));
