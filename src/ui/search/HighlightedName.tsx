import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { TextRange } from '@/core/schemas/search';
import { useIsRtl } from '@/providers/LanguageProvider';

import { Text } from '../components/Text';
import { useColors } from '../theme';
import { getScript } from '../typography';

interface HighlightedNameProps {
  name: string;
  ranges: TextRange[];
}

export function HighlightedName({ name, ranges }: HighlightedNameProps): ReactNode {
  const backgroundColor = useColors().highlight;
  return (
    <Text variant="name" script={getScript(name, useIsRtl())} numberOfLines={3}>
      {ranges.map(([start, end], index) => (
        <Fragment key={start}>
          {name.slice(ranges[index - 1]?.[1], start)}
          <NativeText style={{ backgroundColor }}>{name.slice(start, end)}</NativeText>
        </Fragment>
      ))}
      {name.slice(ranges.at(-1)?.[1])}
    </Text>
  );
}
