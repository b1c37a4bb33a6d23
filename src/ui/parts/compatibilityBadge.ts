import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import type { Compatibility } from '@/core/schemas/parts';

import type { BadgeProps } from '../components/Badge';

/** "Not confirmed" is grey, because it means unknown and not incompatible. */
export function getCompatibilityBadge(t: TFunction, { isConfirmed }: Compatibility): BadgeProps {
  return isConfirmed
    ? { label: t('parts.confirmed'), icon: CircleCheck, tone: 'success' }
    : { label: t('parts.notConfirmed'), icon: CircleQuestionMark };
}
