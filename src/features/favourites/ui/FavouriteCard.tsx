import type { ReactElement, ReactNode } from 'react';
import type { Favourite } from '../../../entities/favourite/model/favourite';
import {
  useAccessibilityFocus,
  type FocusRequest,
} from '../../../shared/hooks/useAccessibilityFocus';
import { Card } from '../../../shared/ui/Card';
import { DisclosureRow } from '../../../shared/ui/DisclosureRow';
import { IconRow } from '../../../shared/ui/IconRow';
import { Touchable } from '../../../shared/ui/Touchable';
import { useFavouriteStop } from './useFavouriteStop';

interface FavouriteCardProps {
  favourite: Favourite;
  focusRequest: FocusRequest;
  onPress: () => void;
  children: ReactNode;
}

export function FavouriteCard({
  favourite,
  focusRequest,
  onPress,
  children,
}: FavouriteCardProps): ReactElement {
  const { name, detail, spokenLabel } = useFavouriteStop(favourite);
  const headerRef = useAccessibilityFocus(focusRequest);

  return (
    <Card accentColor={focusRequest ? 'primary' : undefined}>
      <Touchable ref={headerRef} spokenLabel={spokenLabel} onPress={onPress}>
        <DisclosureRow>
          <IconRow icon="star" title={name} detail={detail} />
        </DisclosureRow>
      </Touchable>
      {children}
    </Card>
  );
}
