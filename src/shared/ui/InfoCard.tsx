import type { ReactElement } from 'react';
import { joinSentences } from '../i18n/phrases';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconRow } from './IconRow';
import { SpokenGroup } from './SpokenGroup';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function InfoCard({ icon, title, message }: InfoCardProps): ReactElement {
  return (
    <SpokenGroup spokenLabel={joinSentences([title, message])}>
      <Card>
        <IconRow icon={icon} title={title} detail={message} />
      </Card>
    </SpokenGroup>
  );
}
