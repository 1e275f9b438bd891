import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { SpokenGroup } from './SpokenGroup';
import { getSpokenState, type StateContent } from './StateMessage';

interface StatusLineProps extends Omit<StateContent, 'action'> {
  color?: ColorName;
}

/** A small icon beside a short message. */
export function StatusLine({ color = 'textSecondary', ...content }: StatusLineProps): ReactElement {
  return (
    <SpokenGroup spokenLabel={getSpokenState(content)} style={layout.row}>
      <Icon name={content.icon} color={color} size={24} />
      <View style={layout.fill}>
        <AppText variant="label" color={color}>
          {content.title}
        </AppText>
        {content.message !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {content.message}
          </AppText>
        )}
      </View>
    </SpokenGroup>
  );
}
