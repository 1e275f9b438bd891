import type { ReactElement } from 'react';
import type { ColorName } from '../config/theme';
import { joinSentences } from '../i18n/phrases';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconRow } from './IconRow';
import { SpokenGroup } from './SpokenGroup';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
  accentColor?: ColorName;
}

export function InfoCard({ icon, title, message, accentColor }: InfoCardProps): ReactElement {
  return (
    <SpokenGroup spokenLabel={joinSentences([title, message])}>
      <Card accentColor={accentColor}>
        <IconRow icon={icon} iconColor={accentColor} title={title} detail={message} />
      </Card>
    </SpokenGroup>
  );
}
