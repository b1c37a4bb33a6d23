import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { joinSpokenParts } from '@/i18n/text';

import { Column } from './Flex';
import { Icon } from './Icon';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldFrameStyle } from './useFieldFrameStyle';

interface SelectFieldProps {
  label: string;
  /** Empty until something is chosen. */
  value: string;
  placeholder: string;
  onPress: () => void;
}

export function SelectField({ label, value, placeholder, onPress }: SelectFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <SectionTitle title={label} isHeading={false} />
      <Touchable
        aria-label={joinSpokenParts([label, value || placeholder])}
        onPress={onPress}
        style={useFieldFrameStyle({})}
      >
        <Column isFlexible>
          <Text variant="input" color={value ? 'text' : 'textMuted'}>
            {value || placeholder}
          </Text>
        </Column>
        <Icon icon={ChevronDown} />
      </Touchable>
    </Column>
  );
}
