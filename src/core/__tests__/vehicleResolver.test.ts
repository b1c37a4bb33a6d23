import { createVehicleResolver } from '../vehicleResolver';

const LAND_CRUISER = {
  id: 'land-cruiser',
  nameEn: 'Land Cruiser',
  nameAr: 'لاند كروزر',
  aliases: ['LC200'],
  bodyType: 'suv',
};
const resolver = createVehicleResolver([
  { id: 'toyota', nameEn: 'Toyota', nameAr: 'تويوتا', aliases: [], models: [LAND_CRUISER] },
]);

it.each([
  ['TOYOTA', 'landcruiser'],
  ['تويوتا', 'لاندكروزر'],
  ['Toyota', 'LC 200'],
  ['Toyota', 'Toyota Land Cruiser'],
  ['Toyota', 'تويوتا لاند كروزر'],
])('reads the make %s and the model %s as the listed model', (make, model) => {
  expect(resolver.getModelKey(make, model)).toBe('toyota/land-cruiser');
});

it('compares an unlisted model by its normalised text', () => {
  expect(resolver.getModelKey('Toyota', 'Mark-X')).toBe('toyota/markx');
});
