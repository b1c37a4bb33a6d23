export const CAMRY_VIN = '4T1B11HK1JU512048';

export function buildVehicle(overrides) {
  return {
    vin: CAMRY_VIN,
    make: 'Toyota',
    model: 'Camry',
    year: 2018,
    decoded: true,
    ...overrides,
  };
}

/** Returns a well-formed VIN that differs for each `index`. */
export function buildVin(index) {
  return `4T1B11HK1JU${String(index).padStart(6, '0')}`;
}
