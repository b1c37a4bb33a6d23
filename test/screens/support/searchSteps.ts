import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from './gestures';
import { launchApp } from './launchApp';

export const BRAKE_PADS_ROW = /^Front brake pad set, Toyota/;

export function typeQuery(text) {
  return fillField(screen.getByRole('searchbox').props.placeholder, text);
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export async function searchInMode(modeName, text) {
  const app = await launchApp();
  await pressControl('radio', modeName);
  await typeQuery(text);
  return app;
}
