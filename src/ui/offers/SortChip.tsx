import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocation } from '@/hooks/useLocation';
import { joinSpokenParts } from '@/i18n/text';

import type { OfferOrder } from './useVisibleOffers';
import { CardList } from '../components/Card';
import { Chip } from '../components/Chip';
import { Hint } from '../components/Hint';
import { ListRow } from '../components/ListRow';
import { ModalSheet } from '../components/ModalSheet';

const OPTIONS = [
  { order: 'price', icon: Tag },
  { order: 'distance', icon: MapPin },
] as const;

interface SortChipProps {
  selectedOrder: OfferOrder;
  onSelect: (order: OfferOrder) => void;
}

export function SortChip({ selectedOrder, onSelect }: SortChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasLocation = useLocation() !== null;
  const label = t(`offers.sort.${selectedOrder}`);

  return (
    <>
      <Chip
        icon={ArrowUpDown}
        label={label}
        spokenLabel={joinSpokenParts([t('offers.sort.title'), label])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={t('offers.sort.title')} onClose={() => setIsOpen(false)}>
          <CardList>
            {OPTIONS.map(({ order, icon }) => (
              <ListRow
                key={order}
                icon={icon}
                title={t(`offers.sort.${order}`)}
                isSelected={order === selectedOrder}
                isDisabled={order === 'distance' && !hasLocation}
                onPress={() => {
                  onSelect(order);
                  setIsOpen(false);
                }}
              />
            ))}
          </CardList>
          {!hasLocation && <Hint text={t('location.required')} />}
        </ModalSheet>
      )}
    </>
  );
}
