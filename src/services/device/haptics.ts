import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';

import type { HapticService } from '../types';

// A device without a vibration motor may reject these calls, which must not fail the action.
export const haptics: HapticService = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
  playSelection: () => void selectionAsync().catch(noop),
};
