import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../tokens';
import { Row } from './Flex';
import { FramedInput, type FramedInputProps } from './FramedInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends FramedInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ suffix, ...rest }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FramedInput
      role="searchbox"
      aria-label={rest.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      prefix={<Icon icon={Search} color="textMuted" />}
      suffix={
        <Row style={styles.buttons}>
          {rest.value !== '' && (
            <IconButton
              icon={X}
              color="textMuted"
              label={t('common.clearText')}
              onPress={() => rest.onChangeText('')}
            />
          )}
          {suffix}
        </Row>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ buttons: { marginEnd: -SPACING.sm } });
