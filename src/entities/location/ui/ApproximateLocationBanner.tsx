import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import { Banner } from '../../../shared/ui/Banner';

export function ApproximateLocationBanner(): ReactElement {
  return (
    <Banner
      icon="locate-outline"
      title={t('location.approximate.title')}
      message={t('location.approximate.message')}
    />
  );
}
