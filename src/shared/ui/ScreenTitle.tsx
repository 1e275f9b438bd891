import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../config/theme';
import { AppText } from './AppText';
import { SpokenGroup } from './SpokenGroup';
import { useTitleFocus } from './useTitleFocus';

/** The mean width of a letter in the typeface's widest words, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.62;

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
  const longestWordLength = Math.max(...title.split(/[\s/-]/).map((word) => word.length));
  const longestWordWidth = longestWordLength * LETTER_WIDTH_RATIO * TYPOGRAPHY[variant].fontSize;

  return (
    <SpokenGroup ref={titleRef} role="heading" spokenLabel={spokenTitle}>
      <AppText variant={variant} maxScale={lineWidth / longestWordWidth}>
        {title}
      </AppText>
    </SpokenGroup>
  );
}
