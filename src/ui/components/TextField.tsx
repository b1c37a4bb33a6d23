import type { ReactNode } from 'react';

import { FieldError } from './FieldError';
import { Column } from './Flex';
import { FramedInput, type FramedInputProps } from './FramedInput';
import { SectionTitle } from './SectionTitle';

interface TextFieldProps extends FramedInputProps {
  label: string;
  isOptional?: boolean;
  error?: string;
}

export function TextField({ label, isOptional, error, ...rest }: TextFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <SectionTitle title={label} isOptional={isOptional} isHeading={false} />
      <FramedInput aria-label={label} isInvalid={error !== undefined} {...rest} />
      <FieldError message={error} />
    </Column>
  );
}
