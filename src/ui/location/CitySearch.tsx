import isEqual from 'lodash/isEqual';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CITY_QUERY_LENGTH } from '@/core/schemas/cities';
import { useCities } from '@/hooks/useCities';
import { useLocation, type LocationPreference } from '@/hooks/useLocation';
import { useFormatter } from '@/providers/LanguageProvider';

import { CardList } from '../components/Card';
import { Hint } from '../components/Hint';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { ResourceFallback } from '../components/ResourceFallback';
import { SearchField } from '../components/SearchField';
import { SectionTitle } from '../components/SectionTitle';
import { Skeleton } from '../components/Skeleton';

interface CitySearchProps {
  onSelect: (location: LocationPreference) => void;
}

export function CitySearch({ onSelect }: CitySearchProps): ReactNode {
  const { t } = useTranslation();
  const { getName, getCountryName } = useFormatter();
  const location = useLocation();
  const [text, setText] = useState('');
  const resource = useCities(text);
  const cities = resource.data?.items;
  const isSearching = text.trim() !== '';

  return (
    <>
      <SearchField
        placeholder={t('location.searchCity')}
        maxLength={MAX_CITY_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {!cities && (
        <ResourceFallback resource={resource}>
          <Skeleton rowCount={5} lineCount={2} />
        </ResourceFallback>
      )}
      {cities?.length === 0 && (
        <Notice message={t(isSearching ? 'location.noCity' : 'location.typeCity')} />
      )}
      {cities !== undefined && cities.length > 0 && (
        <>
          {!isSearching && <SectionTitle title={t('location.citiesWithStores')} />}
          <CardList>
            {cities.map((city) => (
              <ListRow
                key={`${city.lat},${city.lng}`}
                icon={MapPin}
                title={getName(city)}
                subtitle={getCountryName(city.countryCode)}
                isSelected={location?.mode === 'manual' && isEqual(location.manualLocation, city)}
                onPress={() =>
                  onSelect({ mode: 'manual', manualLocation: city, lat: city.lat, lng: city.lng })
                }
              />
            ))}
          </CardList>
          <Hint text={t('location.centreHint')} />
        </>
      )}
    </>
  );
}
