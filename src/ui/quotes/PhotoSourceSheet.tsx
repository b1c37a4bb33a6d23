import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../components/Card';
import { Hint } from '../components/Hint';
import { ListRow } from '../components/ListRow';
import { ModalSheet } from '../components/ModalSheet';

export type PhotoSource = 'camera' | 'gallery';

interface PhotoSourceSheetProps {
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ onSelect, onClose }: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('quotes.photos.add')} onClose={onClose}>
      <CardList>
        <ListRow icon={Camera} title={t('quotes.photos.take')} onPress={() => onSelect('camera')} />
        <ListRow
          icon={Images}
          title={t('quotes.photos.pick')}
          onPress={() => onSelect('gallery')}
        />
      </CardList>
      <Hint text={t('quotes.photos.hint')} />
    </ModalSheet>
  );
}
