import type { DirectionViewProps, LayoutDirectionService } from '@/services/types';
import type { ReactNode } from 'react';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { DialogHost } from './dialogs';

const IsNestedContext = createContext(false);

/** The outermost one also hosts the dialogs, because it lies inside the app's language provider. */
function DirectionView({ direction, children }: DirectionViewProps): ReactNode {
  const isNested = useContext(IsNestedContext);
  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      <IsNestedContext value>{children}</IsNestedContext>
      {!isNested && <DialogHost />}
    </View>
  );
}

export const layoutDirection: LayoutDirectionService = {
  DirectionView,
  setNativeDirection(direction) {
    document.documentElement.dir = direction;
    document.documentElement.lang = direction === 'rtl' ? 'ar' : 'en';
  },
  reloadApp: async () => location.reload(),
};
