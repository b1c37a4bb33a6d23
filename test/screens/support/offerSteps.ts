import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from './launchApp';
import { findHeading } from './searchSteps';
import { BRAKE_PADS_ID } from '../../api/fixtures';

const LIST_SIZE = { width: 390, height: 2000 };

/** Opens the brake pads and gives their list a size, so that it renders all six offers. */
export async function openAllOffers(options) {
  const app = await launchApp({ url: `/parts/${BRAKE_PADS_ID}`, ...options });
  if (options?.vehicles) await screen.findByText(/onfirmed for your/);
  const nativeEvent = {
    contentOffset: { y: 0 },
    contentSize: LIST_SIZE,
    layoutMeasurement: LIST_SIZE,
  };
  const heading = await findHeading('6 offers');
  await fireEventAsync(heading, 'contentSizeChange', LIST_SIZE.width, LIST_SIZE.height);
  await fireEventAsync.scroll(heading, { nativeEvent });
  await waitFor(() => expect(listBranchNames()).toHaveLength(6));
  return app;
}

export function listBranchNames() {
  return screen.getAllByRole('checkbox').map((box) => box.props.accessibilityLabel.split(', ')[1]);
}
