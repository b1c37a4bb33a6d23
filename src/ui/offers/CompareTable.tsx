import Clock from 'lucide-react-native/icons/clock';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { getPrice, listCheapest, listNearest } from '@/core/offerPrices';
import type { Offer } from '@/core/schemas/parts';
import { getStockStatus } from '@/core/stock';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/providers/LanguageProvider';

import { BranchButtons } from './BranchButtons';
import { Price } from './Price';
import { Badge } from '../components/Badge';
import { CardList } from '../components/Card';
import { useContentWidth } from '../components/contentColumn';
import { Column } from '../components/Flex';
import { Hint } from '../components/Hint';
import { LabelledValue } from '../components/LabelledValue';
import { TableRow } from '../components/TableRow';
import { Text } from '../components/Text';
import { CityCentreHint } from '../location/CityCentreHint';

/** Two columns fit at 320 pt, and the edge of a third one shows. */
const MIN_COLUMN_WIDTH = 136;

export function CompareTable({ offers }: { offers: Offer[] }): ReactNode {
  const { t } = useTranslation();
  const { getName, formatDistance, formatAge } = useFormatter();
  const nowMs = useCurrentTime();
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const tableWidth = Math.max(contentWidth, offers.length * MIN_COLUMN_WIDTH * fontScale);
  const cheapestOffers = listCheapest(offers);
  const nearestOffers = listNearest(offers);
  const hasDistances = offers.some((offer) => offer.distanceKm !== null);

  function renderRow(renderCell: (offer: Offer) => ReactNode, isHeader = false): ReactNode {
    return (
      <TableRow isHeader={isHeader}>
        {offers.map((offer) => (
          <Fragment key={offer.id}>{renderCell(offer)}</Fragment>
        ))}
      </TableRow>
    );
  }

  function renderStockTime({ stockConfirmedAt }: Offer): ReactNode {
    const value = stockConfirmedAt
      ? formatAge(nowMs - Date.parse(stockConfirmedAt))
      : t('parts.notConfirmed');
    return (
      <LabelledValue label={t('offers.fields.stockConfirmed')} value={value}>
        {getStockStatus(stockConfirmedAt, nowMs) === 'outdated' && (
          <Badge tone="warning" icon={Clock} label={t('offers.mayBeOutdated')} />
        )}
      </LabelledValue>
    );
  }

  return (
    <>
      {tableWidth > contentWidth && <Hint icon={MoveHorizontal} text={t('offers.compare.swipe')} />}
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        <CardList style={{ width: tableWidth }}>
          {renderRow(
            (offer) => (
              <Text variant="label">{getName(offer.store)}</Text>
            ),
            true,
          )}
          {renderRow((offer) => (
            <LabelledValue label={t('offers.fields.price')}>
              <Price money={getPrice(offer)} />
              {cheapestOffers.includes(offer) && (
                <Badge tone="success" label={t('offers.lowest')} />
              )}
            </LabelledValue>
          ))}
          {renderRow(({ condition }) => (
            <LabelledValue
              label={t('offers.fields.condition')}
              value={t(`offers.conditions.${condition}`)}
            />
          ))}
          {renderRow(({ quantity }) => (
            <LabelledValue
              label={t('offers.fields.quantity')}
              value={quantity > 0 ? String(quantity) : t('offers.outOfStock')}
            />
          ))}
          {hasDistances &&
            renderRow((offer) => (
              <LabelledValue
                label={t('offers.fields.distance')}
                value={formatDistance(offer.distanceKm)}
              >
                {nearestOffers.includes(offer) && (
                  <Badge tone="success" label={t('offers.nearest')} />
                )}
              </LabelledValue>
            ))}
          {renderRow(renderStockTime)}
          {renderRow(({ branch }) => (
            <LabelledValue label={t('offers.fields.branch')} value={getName(branch)} />
          ))}
          {renderRow(({ store, branch }) => (
            <Column gap="md">
              <BranchButtons store={store} branch={branch} />
            </Column>
          ))}
        </CardList>
      </ScrollView>
      <CityCentreHint />
    </>
  );
}
