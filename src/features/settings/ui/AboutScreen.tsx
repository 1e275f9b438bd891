import type { ReactElement } from 'react';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { formatDate } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useServices } from '../../../shared/services/ServicesContext';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { layout } from '../../../shared/ui/layout';
import { Logo } from '../../../shared/ui/Logo';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { Toolbar } from '../../../shared/ui/Toolbar';

const SECTIONS = ['privacy', 'accuracy', 'data', 'font'] as const;

export function AboutScreen(): ReactElement {
  const { system } = useServices();
  const syncedAtMs = useNetworkStore((state) => state.syncedAtMs);
  const access =
    syncedAtMs === null
      ? t('settings.about.notAccessed')
      : t('settings.about.accessed', { date: formatDate(syncedAtMs) });

  return (
    <ScrollScreen>
      <Toolbar />
      <Logo />
      <ScreenHeader
        title={t('settings.about.title')}
        subtitle={t('settings.about.version', { version: system.appVersion })}
      />
      {SECTIONS.map((section) => (
        <Card key={section} style={layout.tightStack}>
          <AppText role="heading" variant="heading">
            {t(`settings.about.${section}Title`)}
          </AppText>
          <AppText color="textSecondary">{t(`settings.about.${section}`, { access })}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}
