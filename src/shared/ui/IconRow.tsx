import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { layout } from './layout';
import { useTheme } from './ThemeProvider';

interface IconRowProps {
  icon: IconName;
  title: string;
  detail?: string;
}

/** A round icon beside a heading. With large text the decoration gives its width to the words. */
export function IconRow({ icon, title, detail }: IconRowProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View style={layout.row}>
      {!isStacked && <IconBadge icon={icon} />}
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
