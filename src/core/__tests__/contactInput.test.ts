import { formatPhone, parseContactInput, toContactInput, toPhoneInput } from '../contactInput';

const EMPTY_INPUT = { contactName: '', contactPhone: '', contactEmail: '', country: 'SA' };

function parseFields(fields) {
  return parseContactInput({ ...EMPTY_INPUT, ...fields });
}

describe('parseContactInput', () => {
  it.each([
    '0501234567',
    '501234567',
    '٠٥٠١٢٣٤٥٦٧',
    '۰۵۰۱۲۳۴۵۶۷',
    '050-123-4567',
    '(050) 123 4567',
    '966501234567',
    '00966501234567',
    '٠٠٩٦٦٥٠١٢٣٤٥٦٧',
    '+966 50 123 4567',
    '+966 (0)50 123 4567',
    '(+966) 50 123 4567',
    '966501234567+',
    '＋９６６５０１２３４５６７',
    '\u202A+966\u00A050\u00A0123\u00A04567\u202C',
    ' \u200F0501234567\n',
  ])('reads the phone %j as E.164', (contactPhone) => {
    expect(parseFields({ contactPhone }).contact.contactPhone).toBe('+966501234567');
  });

  it.each([
    ['AE', '0501234567', '+971501234567'],
    ['KW', '5001 2345', '+96550012345'],
    ['EG', '010 0123 4567', '+201001234567'],
    ['AE', '+966501234567', '+966501234567'],
    ['SA', '+44 20 7946 0958', '+442079460958'],
  ])('in %s, reads the phone %j as %s', (country, contactPhone, expected) => {
    expect(parseFields({ country, contactPhone }).contact.contactPhone).toBe(expected);
  });

  it.each(['0501', '+', '05012345678901', 'call 0501234567', '5'.repeat(41)])(
    'rejects the phone %j',
    (contactPhone) => {
      expect(parseFields({ contactPhone }).invalidFields).toEqual(['contactPhone']);
    },
  );

  it.each(['ورشة النور', 'O’Neil & Sons', '李', 'राज', 'علی\u200Cرضا'])(
    'keeps the name %j',
    (contactName) => {
      expect(parseFields({ contactName }).contact.contactName).toBe(contactName);
    },
  );

  it.each([' Noor1@Example.com ', '\u200Enoor١@example.com'])(
    'normalises the e-mail %j',
    (contactEmail) => {
      expect(parseFields({ contactEmail }).contact.contactEmail).toBe('noor1@example.com');
    },
  );

  it.each(['noor', 'noor@', 'no or@example.com'])('rejects the e-mail %j', (contactEmail) => {
    expect(parseFields({ contactEmail }).invalidFields).toEqual(['contactEmail']);
  });

  it('reads blank fields as null', () => {
    const { contact } = parseFields({ contactName: ' ', contactPhone: '\u200F' });

    expect(contact).toEqual({ contactName: null, contactPhone: null, contactEmail: null });
  });
});

describe('toPhoneInput', () => {
  it.each([
    ['+971501234567', { contactPhone: '50 123 4567', country: 'AE' }],
    ['0097150', { contactPhone: '0097150', country: 'SA' }],
    ['0501234567', { contactPhone: '0501234567', country: 'SA' }],
    ['+442079460958', { contactPhone: '+44 20 7946 0958', country: 'SA' }],
  ])('converts %j to %j', (text, expected) => {
    expect(toPhoneInput(text, 'SA')).toEqual(expected);
  });

  it.each(['+966501234567', '+971501234567', '+201001234567', '+9647901234567', '+493012345678'])(
    'keeps %s when it is typed one character at a time',
    (phone) => {
      const input = [...phone].reduce(
        ({ contactPhone, country }, character) => toPhoneInput(contactPhone + character, country),
        EMPTY_INPUT,
      );

      expect(parseFields(input).contact.contactPhone).toBe(phone);
    },
  );
});

it('toContactInput takes the country from the saved phone', () => {
  expect(toContactInput({ contactPhone: '+96550012345' }, 'SA').country).toBe('KW');
});

it('formatPhone groups the digits', () => {
  expect(formatPhone('+966501234567')).toBe('+966 50 123 4567');
});
