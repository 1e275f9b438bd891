import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SIZES } from '../config/theme';
import { AppText } from './AppText';
import { layout } from './layout';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

interface ScreenHeaderProps extends ScreenTitleProps {
  subtitle?: string;
  /** Defaults to `subtitle`. */
  spokenSubtitle?: string;
  /** Buttons beside the title, or under it when they do not fit. */
  children?: ReactNode;
}

export function ScreenHeader({
  subtitle,
  spokenSubtitle,
  children,
  ...titleProps
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={[layout.spread, { minHeight: SIZES.minTarget }]}>
      <View style={layout.shrink}>
        <ScreenTitle {...titleProps} />
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary" aria-label={spokenSubtitle}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
