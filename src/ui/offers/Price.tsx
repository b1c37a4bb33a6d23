import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { Money } from '@/core/schemas/common';
import { formatAmount } from '@/i18n/formatter';
import { MISSING_VALUE } from '@/i18n/text';
import { useFormatter, useIsRtl } from '@/providers/LanguageProvider';

import { Text } from '../components/Text';
import { useColors } from '../theme';
import { getTypeStyle } from '../typography';

const AMOUNT_STYLE = getTypeStyle('price', 'latin');

/** `prefix` is a word before the price, such as "from". A null `money` shows a dash. */
export function Price({ money, prefix }: { money: Money | null; prefix?: string }): ReactNode {
  const { getCurrencySymbol } = useFormatter();
  const colors = useColors();
  const isRtl = useIsRtl();
  if (!money)
    return (
      <Text variant="price" script="latin">
        {MISSING_VALUE}
      </Text>
    );
  const symbol = getCurrencySymbol(money.currency);

  return (
    <Text variant="caption" weight="semibold" style={{ lineHeight: AMOUNT_STYLE.lineHeight }}>
      {prefix !== undefined && (
        <NativeText style={{ color: colors.textMuted }}>{prefix} </NativeText>
      )}
      {!isRtl && `${symbol} `}
      <NativeText style={AMOUNT_STYLE}>{formatAmount(money)}</NativeText>
      {isRtl && ` ${symbol}`}
    </Text>
  );
}
