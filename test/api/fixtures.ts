import range from 'lodash/range';

// The stand-in holds the demo market and, on top of it, the rows of FIXTURE_ROWS.

const HOUR_MS = 60 * 60 * 1000;

export const CAMRY = {
  vin: '4T1B11HK1JU512048',
  make: 'Toyota',
  model: 'Camry',
  year: 2018,
  engine: '2.5L',
  decoded: true,
};
export const CAMRY_2021 = { ...CAMRY, vin: '4T1G11AK5MU000001', year: 2021, decoded: false };
export const PATROL = {
  vin: 'JN8AY25Y1K9012345',
  make: 'Nissan',
  model: 'Patrol',
  year: 2019,
  decoded: true,
};
/** The decoder suggests Toyota and 2017 for it, and no model. */
export const UNDECODABLE_TOYOTA_VIN = 'MR2B19F36H1000000';

export const RIYADH = {
  nameEn: 'Riyadh',
  nameAr: 'الرياض',
  countryCode: 'SA',
  lat: 24.68773,
  lng: 46.72185,
};

/** A demo part for CAMRY with three images and six offers in Riyadh. */
export const BRAKE_PADS_ID = 'BP-TY-0418';
/** A part without an image, confirmed for a Camry of 2015 to 2019. */
export const SUN_VISOR_ID = 'FX-VISOR';
export const LONG_NAME_PART_ID = 'FX-LONG';
export const PART_WITHOUT_OFFERS_ID = 'FX-NONE';
export const PART_WITH_500_OFFERS_ID = 'FX-500';

export function buildPartRow(fields: { sku: string }) {
  return {
    part_id: fields.sku,
    name_en: '',
    name_ar: '',
    oe_numbers: '',
    brand: '',
    category: 'body',
    ...fields,
  };
}

export function buildOfferRow({ stockAgeHours = 1, ...fields }) {
  return {
    branch_id: 'al-masar-olaya',
    price: 100,
    currency: 'SAR',
    condition: 'new',
    quantity: 3,
    stock_confirmed_at: new Date(Date.now() - stockAgeHours * HOUR_MS).toISOString(),
    ...fields,
  };
}

/** These branches lie near Abha, out of reach of the demo market's cities. */
export function buildBranchRow(index: number) {
  return {
    store_id: 'long-name',
    store_name: 'The United Southern Highlands Genuine and Aftermarket Spare Parts Trading Company',
    store_name_ar: 'شركة مرتفعات الجنوب المتحدة لتجارة قطع غيار السيارات الأصلية والتجارية',
    phone: '+966500000099',
    branch_id: `long-name-${index}`,
    branch_name: `Second Industrial Area, King Abdulaziz Road, Gate ${index + 1}`,
    branch_name_ar: `المنطقة الصناعية الثانية، طريق الملك عبدالعزيز، بوابة ${index + 1}`,
    city: 'Abha',
    lat: (18.2 + index / 10_000).toFixed(4),
    lng: 42.5,
  };
}

const PART_ROWS = [
  { sku: SUN_VISOR_ID, name_en: 'Sun visor', name_ar: 'شماسة', oe_numbers: '74320-06610' },
  {
    sku: LONG_NAME_PART_ID,
    name_en:
      'Panoramic sunroof sliding glass panel assembly with motor, wind deflector and drain tubes',
    name_ar: 'طقم زجاج فتحة السقف البانورامية المنزلقة مع المحرك وحاجز الهواء وأنابيب التصريف',
    oe_numbers: 'A-205-780-00-21-9051;63201-06240;63201-06241;63201-33180',
    brand: 'Continental Automotive Systems',
  },
  { sku: PART_WITHOUT_OFFERS_ID, name_en: 'Tow hook cover', name_ar: 'غطاء خطاف السحب' },
  { sku: PART_WITH_500_OFFERS_ID, name_en: 'Wheel nut', name_ar: 'صامولة جنط' },
];

const OFFER_ROWS = [
  { sku: SUN_VISOR_ID, stockAgeHours: 30 },
  { sku: LONG_NAME_PART_ID, branch_id: 'long-name-0', price: 12345.5, quantity: 1200 },
  {
    sku: LONG_NAME_PART_ID,
    branch_id: 'long-name-1',
    price: 9870,
    condition: 'refurbished',
    stockAgeHours: 100,
  },
  ...range(500).map((index) => ({
    sku: PART_WITH_500_OFFERS_ID,
    branch_id: `long-name-${index}`,
    price: 5 + index,
  })),
];

export const FIXTURE_ROWS = [
  ['stores', range(500).map(buildBranchRow)],
  ['parts', PART_ROWS.map(buildPartRow)],
  [
    'compatibility',
    [
      {
        sku: SUN_VISOR_ID,
        make: 'Toyota',
        model: 'Camry',
        year_from: 2015,
        year_to: 2019,
        source: 'catalog',
      },
    ],
  ],
  ['offers', OFFER_ROWS.map(buildOfferRow)],
];
