import EyeOff from 'lucide-react-native/icons/eye-off';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/components/Card';
import { Row } from '@/ui/components/Flex';
import { Icon } from '@/ui/components/Icon';
import { Notice } from '@/ui/components/Notice';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { Text } from '@/ui/components/Text';

const SECTIONS = [
  { name: 'phone', icon: Smartphone },
  { name: 'server', icon: Server },
  { name: 'stores', icon: Store },
  { name: 'hidden', icon: EyeOff },
] as const;

export default function PrivacyRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('privacy.title')} hasSettingsButton={false}>
      <ScrollContent>
        <Text variant="label" weight="medium" color="textMuted">
          {t('privacy.introduction')}
        </Text>
        {SECTIONS.map(({ name, icon }) => (
          <Card key={name}>
            <Row>
              <Icon icon={icon} />
              <Text role="heading" variant="name" weight="bold">
                {t(`privacy.${name}.title`)}
              </Text>
            </Row>
            {Object.values(t(`privacy.${name}.items`, { returnObjects: true })).map((item) => (
              <Row key={item} isTopAligned>
                <Text aria-hidden color="textMuted" isCentered style={{ width: 20, flexShrink: 0 }}>
                  •
                </Text>
                <Text>{item}</Text>
              </Row>
            ))}
          </Card>
        ))}
        <Notice message={t('privacy.deletion')} />
      </ScrollContent>
    </StackScreen>
  );
}
