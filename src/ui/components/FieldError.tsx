import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="control" color="danger">
        {message}
      </Text>
    </Row>
  );
}
