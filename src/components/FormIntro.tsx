import type { LucideIcon } from 'lucide-react-native';

import { Column } from '@/design-system/layout';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';

interface FormIntroProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function FormIntro({ icon, title, description }: FormIntroProps) {
  return (
    <Column gap={8} style={{ paddingHorizontal: 4, paddingTop: 16, paddingBottom: 8 }}>
      <TintedIcon icon={icon} size={56} />
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{description}</Text>
    </Column>
  );
}
