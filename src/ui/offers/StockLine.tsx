import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer } from '@/core/schemas/parts';
import { getStockStatus } from '@/core/stock';
import { useFormatter } from '@/providers/LanguageProvider';

import { Text } from '../components/Text';

export function StockLine({ offer, nowMs }: { offer: Offer; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { quantity, stockConfirmedAt } = offer;
  const status = getStockStatus(stockConfirmedAt, nowMs);
  const age = stockConfirmedAt ? formatAge(nowMs - Date.parse(stockConfirmedAt)) : '';

  return (
    <Text variant="caption" color="textMuted">
      <Text variant="caption" weight="bold" color={quantity > 0 ? 'text' : 'danger'}>
        {quantity > 0 ? t('offers.inStock', { quantity }) : t('offers.outOfStock')}
      </Text>
      {' · '}
      <Text variant="caption" color={status === 'outdated' ? 'warning' : 'textMuted'}>
        {t(`offers.stock.${status}`, { age })}
      </Text>
    </Text>
  );
}
