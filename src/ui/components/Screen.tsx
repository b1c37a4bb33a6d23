import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { ActionBar } from './ActionBar';
import { AppHeader, type AppHeaderProps } from './AppHeader';
import { Column } from './Flex';
import { OfflineBanner } from './OfflineBanner';
import { Snackbar } from './Snackbar';

/** The header and, below it, `children`, which end above the keyboard. */
export function HeaderLayout(props: AppHeaderProps & { children: ReactNode }): ReactNode {
  const { children, ...headerProps } = props;
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The content already ends above the bottom inset, which the keyboard covers.
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={useStyles().layout}
    >
      <AppHeader {...headerProps} />
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  children: ReactNode;
  /** The main button, pinned below the content. */
  footer?: ReactNode;
  /** The `savedAt` of the screen's resource. */
  savedAt?: number | null;
}

/** A screen without the header. The tabs use it directly, because they share one header. */
export function ScreenBody({ children, footer, savedAt = null }: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible>
      <OfflineBanner savedAt={savedAt} />
      <Column isFlexible>
        {children}
        <Snackbar bottomInset={footer ? 0 : insets.bottom} />
      </Column>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </Column>
  );
}

type StackScreenProps = ScreenBodyProps & AppHeaderProps & { title: string };

/** A screen that opens over the tabs. */
export function StackScreen({ title, hasSettingsButton, ...rest }: StackScreenProps): ReactNode {
  return (
    <HeaderLayout title={title} hasSettingsButton={hasSettingsButton}>
      <ScreenBody {...rest} />
    </HeaderLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.background },
}));
