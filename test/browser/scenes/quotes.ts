import { join } from 'node:path';

import sharp from 'sharp';

import { fillQuoteForm } from './quoteForm';
import {
  createFaultScene,
  goOffline,
  localizeText,
  openAsDriver,
  pressTranslated,
  waitForTranslated,
} from './steps';
import { CAMRY, PATROL } from '../../api/fixtures';

async function uploadIllustration(guest, name) {
  const filePath = join(__dirname, '../../../assets/illustrations', `${name}.svg`);
  const image = sharp(filePath, { density: 400 }).flatten({ background: '#F4F5F7' });
  const form = new FormData();
  form.append('file', new Blob([await image.jpeg().toBuffer()]));
  return (await guest.client.post('/media', form)).key;
}

async function createQuotes(app) {
  const guest = await app.api.createGuest([CAMRY, PATROL]);
  const closed = await guest.createQuote({
    description: localizeText(app, 'Wiper blades', 'مساحات'),
  });
  await guest.client.post(`/quotes/${closed.id}/close`);
  const sent = await guest.createQuote({
    description: localizeText(app, 'Radiator with cap', 'رديتر مع الغطاء'),
    vehicleId: guest.vehicles[1].id,
    photoKeys: [await uploadIllustration(guest, 'radiator')],
  });
  const answered = await guest.createQuote({
    description: localizeText(
      app,
      'Left headlight, LED. The lens is cracked.',
      'شمعة أمامية يسار، العدسة مكسورة.',
    ),
    oeNumber: '81150-06D71',
    contactPhone: '+966500000000',
    vehicleId: guest.vehicles[0].id,
    photoKeys: [
      await uploadIllustration(guest, 'headlight'),
      await uploadIllustration(guest, 'headlight'),
    ],
  });
  const note = localizeText(
    app,
    'Original, from a 2019 car. 30-day warranty.',
    'أصلية من سيارة 2019، مع ضمان 30 يومًا.',
  );
  await app.api.replyToQuote(answered.id, { price: 890 });
  await app.api.replyToQuote(answered.id, {
    storeId: 'wadi',
    branchId: 'wadi-hair',
    condition: 'used',
    note,
  });
  await app.api.replyToQuote(answered.id, {
    storeId: 'al-masar',
    branchId: 'al-masar-olaya',
    price: 1740,
  });
  return { guest, closed, sent, answered };
}

async function openQuote(app, status) {
  const { guest, [status]: quote } = await createQuotes(app);
  await openAsDriver(app, `/quotes/${quote.id}`, { guest });
  await waitForTranslated(app, `quotes.status.${status}`);
}

async function openListWithFailedDraft(app) {
  await fillQuoteForm(app, (await createQuotes(app)).guest);
  await app.api.addFault('error', 'POST /media');
  await pressTranslated(app, 'quotes.form.send');
  await waitForTranslated(app, 'quotes.failures.upload');
  await pressTranslated(app, 'common.back');
}

export const QUOTE_SCENES = {
  async quotes(app) {
    await fillQuoteForm(app, (await createQuotes(app)).guest);
    await pressTranslated(app, 'common.back');
  },
  'quotes-failed': openListWithFailedDraft,
  async 'quotes-offline'(app) {
    await openListWithFailedDraft(app);
    await goOffline(app);
  },
  async 'quotes-empty'(app) {
    await app.open('/quotes');
    await waitForTranslated(app, 'quotes.empty.title');
  },
  'quotes-loading': createFaultScene('slow', 'GET /quotes', '/quotes'),
  'quotes-error': createFaultScene('error', 'GET /quotes', '/quotes'),
  'quote-answered': (app) => openQuote(app, 'answered'),
  'quote-waiting': (app) => openQuote(app, 'sent'),
  'quote-closed': (app) => openQuote(app, 'closed'),
  async 'quote-close-dialog'(app) {
    await openQuote(app, 'answered');
    await pressTranslated(app, 'quotes.closing.action');
  },
  async 'quote-unknown'(app) {
    await app.open('/quotes/unknown');
    await waitForTranslated(app, 'errors.notFound.quote.title');
  },
};
