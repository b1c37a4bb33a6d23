import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  AccessibilityInfo,
  BackHandler,
  PixelRatio,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';

import { pressButton } from './support/gestures';
import { launchApp } from './support/launchApp';
import { findHeading, typeQuery } from './support/searchSteps';
import { BRAKE_PADS_ID } from '../api/fixtures';

it.each([
  ['sort sheet', /^Sort offers/],
  ['image viewer', /1 of 3/],
])('a link that opens another screen closes the %s', async (_overlay, buttonName) => {
  await launchApp({ url: `/parts/${BRAKE_PADS_ID}` });
  await pressButton(buttonName);
  const closeButton = await screen.findByRole('button', { name: 'Close' });

  await act(async () => router.navigate('/settings'));

  expect(closeButton).not.toBeOnTheScreen();
});

it("Android's back button closes a sheet", async () => {
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp({ url: `/parts/${BRAKE_PADS_ID}` });
  await pressButton(/^Sort offers/);
  const closeButton = await screen.findByRole('button', { name: 'Close' });

  await act(async () => listenerSpy.mock.lastCall[1]());

  expect(closeButton).not.toBeOnTheScreen();
});

it('announces the loss of the connection', async () => {
  const app = await launchApp();

  await app.goOffline();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/offline/i),
  );
});

it('sets no line height on text that shrinks to fit', async () => {
  await launchApp();

  const { style } = (await findHeading('Samoola')).props;

  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});

it.each([
  [1, 3],
  [2, 6],
])("at a font scale of %d, gives a part's name %d lines", async (fontScale, expectedCount) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  await launchApp();

  await typeQuery('visor');

  expect(await screen.findByText('Sun visor')).toHaveProp('numberOfLines', expectedCount);
});

describe('when the keyboard shortens a form to 300 pt', () => {
  async function openKeyboard(inputTop) {
    await launchApp({ url: '/settings' });
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_content, onMeasure) => onMeasure(0, inputTop, 300, 50),
    });
    ScrollView.prototype.scrollTo.mockClear();
    await fireEventAsync(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout', {
      nativeEvent: { layout: { height: 300 } },
    });
  }

  it('scrolls a covered input into view', async () => {
    await openKeyboard(500);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 298 });
  });

  it('does not scroll for an input that is still in view', async () => {
    await openKeyboard(100);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
