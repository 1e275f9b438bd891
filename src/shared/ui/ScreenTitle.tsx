import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPACING } from '../config/theme';
import { AppText } from './AppText';
import { SpokenGroup } from './SpokenGroup';
import { estimateTextWidth } from './textWidth';
import { useTitleFocus } from './useTitleFocus';

export interface ScreenTitleProps {
  title: string;
  /** Defaults to `title`. */
  spokenTitle?: string;
  variant?: 'title' | 'display';
  /** False when the screen moves focus to something else on opening. */
  takesFocus?: boolean;
}

/** A header that takes focus when its screen opens. It grows until its longest word fills a line. */
export function ScreenTitle({
  title,
  spokenTitle = title,
  variant = 'title',
  takesFocus = true,
}: ScreenTitleProps): ReactElement {
  const titleRef = useTitleFocus(takesFocus);
  const lineWidth = useWindowDimensions().width - 2 * SPACING.screen;
  const longestWordWidth = Math.max(
    ...title.split(/\s|(?<=[/-])/).map((word) => estimateTextWidth(word, variant)),
  );

  return (
    <SpokenGroup ref={titleRef} role="heading" spokenLabel={spokenTitle}>
      <AppText variant={variant} maxScale={lineWidth / longestWordWidth}>
        {title}
      </AppText>
    </SpokenGroup>
  );
}
