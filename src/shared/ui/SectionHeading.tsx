import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';
import { SPACING } from '../config/theme';
import { AppText } from './AppText';
import { SpokenGroup } from './SpokenGroup';

export function SectionHeading({ title, ref }: { title: string; ref?: Ref<View> }): ReactElement {
  return (
    <SpokenGroup ref={ref} role="heading" spokenLabel={title} style={{ marginTop: SPACING.small }}>
      <AppText variant="subtitle">{title}</AppText>
    </SpokenGroup>
  );
}
