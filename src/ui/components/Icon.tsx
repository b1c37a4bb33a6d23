import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsRtl } from '@/providers/LanguageProvider';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';

const DIRECTIONAL_ICONS = new Set([ChevronLeft, ChevronRight, LogOut, Send]);

export const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon: its meaning must also be in a label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled }: IconProps): ReactNode {
  const strokeColor = useColors()[color];
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && MIRRORED_STYLE}>
      <Glyph size={size} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />
    </View>
  );
}
