import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

import type { DirectionViewProps, LayoutDirectionService } from '../types';

function DirectionView({ direction, children }: DirectionViewProps): ReactNode {
  return <View style={{ flex: 1, direction }}>{children}</View>;
}

export const layoutDirection: LayoutDirectionService = {
  DirectionView,
  setNativeDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  reloadApp: () => reloadAppAsync('The layout direction changed'),
};
