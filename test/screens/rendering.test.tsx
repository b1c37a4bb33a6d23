import { fireEventAsync, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import difference from 'lodash/difference';

import * as offerHeadingModule from '@/ui/offers/OfferHeading';
import * as partRowModule from '@/ui/parts/PartRow';

import { pressControl } from './support/gestures';
import { launchApp } from './support/launchApp';
import { openAllOffers } from './support/offerSteps';
import { typeQuery } from './support/searchSteps';
import { BRAKE_PADS_ID, CAMRY, RIYADH } from '../api/fixtures';

it('typing a letter re-renders no result row', async () => {
  const rowSpy = jest.spyOn(partRowModule, 'PartRow');
  const { api } = await launchApp();
  await typeQuery('brake');
  await screen.findByText(/20\+/);
  await api.addFault('slow', 'GET /parts');
  const renderCount = rowSpy.mock.calls.length;

  await typeQuery('brake p');

  expect(renderCount).toBeGreaterThan(0);
  expect(rowSpy).toHaveBeenCalledTimes(renderCount);
});

it('ticking an offer re-renders only its row', async () => {
  const headingSpy = jest.spyOn(offerHeadingModule, 'OfferHeading');
  await openAllOffers();
  headingSpy.mockClear();

  await pressControl('checkbox', /Al Malaz/);

  expect(headingSpy.mock.calls.map(([{ offer }]) => offer.branch.name)).toEqual(['Al Malaz']);
});

it('a long search restarts from its first 60 results', async () => {
  const app = await launchApp();
  await typeQuery('front');
  for (const resultCount of [/20\+/, /40\+/, /60\+/]) {
    await fireEventAsync(await screen.findByText(resultCount), 'endReached');
  }
  await screen.findByText(/80\+/);
  await app.goOffline();
  await app.restart();

  await typeQuery('front');

  expect(await screen.findByText(/60\+/)).toBeOnTheScreen();
});

describe.each([
  ['en', /[a-z\d]/i],
  ['ar', /[\u0621-\u064A]|^SKU$/],
])('in the language %s', (language, namePattern) => {
  it.each([
    ['/', /2018/],
    ['/garage', /512048/],
    ['/quotes/new', /2018/],
    ['/settings', /966/],
    ['/location', /Jeddah|جدة/],
    [`/parts/${BRAKE_PADS_ID}`, /2023/],
  ])('every control of %s has a role and a name', async (url, loadedText) => {
    await launchApp({ language, url, vehicles: [CAMRY], city: RIYADH });
    await screen.findByText(loadedText);

    const controls = screen.root.findAll(
      (element) =>
        typeof element.type === 'string' &&
        element.props.onClick &&
        !isHiddenFromAccessibility(element),
    );

    const namedControls = screen.getAllByRole(/^(button|tab|radio|checkbox|switch)$/, {
      name: namePattern,
    });

    expect(controls).not.toHaveLength(0);
    expect(
      difference(controls, namedControls).map(({ props }) => props.accessibilityLabel),
    ).toEqual([]);
  });
});
