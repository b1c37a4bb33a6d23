import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { createDecodeClient, fixCheckDigit } from './support';
import { CAMRY_VIN } from '../support/vehicles';

describe('POST /vehicles/decode', () => {
  let decodeVin;
  before(async () => {
    ({ decodeVin } = await createDecodeClient());
  });

  for (const [title, vin, make, model, year, engine] of [
    ['a North American VIN', CAMRY_VIN, 'Toyota', 'Camry', 2018, '2.5L'],
    ['a pasted VIN', '\u200f4t1-b11hk ١ju512048 ', 'Toyota', 'Camry', 2018, '2.5L'],
    ['a digit at position 7 as before 2010', '1HGCM82633A004352', 'Honda', 'Accord', 2003, null],
    ['an attested Gulf pattern', fixCheckDigit('6T1BF9FK0GX600001'), 'Toyota', 'Camry', 2016, null],
    [
      'a Patrol that vPIC reads as an Armada',
      fixCheckDigit('JN8AY25Y0N9000001'),
      'Nissan',
      'Patrol',
      2022,
      null,
    ],
    [
      'a Forte by its listed name',
      fixCheckDigit('3KPF24AD0KE000001'),
      'Kia',
      'Cerato',
      2019,
      '2.0L',
    ],
  ]) {
    it(`decodes ${title}`, async () => {
      const response = await decodeVin(vin);

      assert.deepEqual(response.body, { make, model, year, engine });
    });
  }

  it('gives no engine for an electric vehicle', async () => {
    const response = await decodeVin(fixCheckDigit('4JGDM2DB0PA000001'));

    assert.equal(response.body.engine, null);
  });

  it('answers 422 vin_not_decoded for an invented VIN with a valid check digit', async () => {
    const response = await decodeVin('JTNZZZZZ6R3000000');

    assert.deepEqual([response.status, response.body.error.code], [422, 'vin_not_decoded']);
  });

  for (const [title, vin, expected] of [
    ['a wrong check digit', '4T1B11HK2JU512048', { make: 'Toyota', model: 'Camry', year: 2018 }],
    [
      'a model-labelled pattern',
      fixCheckDigit('JN8AY2NY0J9000001'),
      { make: 'Nissan', model: 'Patrol', year: 2018 },
    ],
    [
      'a vPIC match built in Japan',
      fixCheckDigit('JTDKN3DU0A0000001'),
      { make: 'Toyota', model: 'Prius', year: 2010 },
    ],
    ['a vPIC row with two models', fixCheckDigit('WBA6B4C50FD000001'), { make: 'BMW', year: 2015 }],
    ['a known manufacturer', 'MR2B19F36H1000000', { make: 'Toyota', year: 2017 }],
    ["next year's code", 'MR2B19F36V1000000', { make: 'Toyota', year: 2027 }],
    ['a code past next year', 'MR2B19F36W1000000', { make: 'Toyota', year: 1998 }],
    ['no year code', fixCheckDigit('JTMHU09J004000001'), { make: 'Toyota', model: 'Land Cruiser' }],
    ['a European VIN without a pattern', 'VF1LZBR0A51234567', { make: 'Renault' }],
    ['a joint venture', 'LVGBH51K0JG000001', { make: 'Toyota', year: 2018 }],
    ['a vehicle built by another make', 'JC1ZZZZZ0J0000001', { make: 'Fiat', year: 2018 }],
    ['a make of two words', 'SALZZZZZ000000001', { make: 'Land Rover' }],
    ['an unknown manufacturer', '00000000000000000', {}],
  ]) {
    it(`suggests ${JSON.stringify(expected)} for ${title}`, async () => {
      const response = await decodeVin(vin);

      assert.deepEqual(response.body.suggestion, expected);
    });
  }

  it('rejects a VIN with the letter O as invalid input', async () => {
    const response = await decodeVin('4T1B11HK1JU512O48');

    assert.equal(response.body.error.code, 'invalid_input');
  });
});
