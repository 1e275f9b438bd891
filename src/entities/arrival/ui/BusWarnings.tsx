import type { ReactElement } from 'react';
import { AppText } from '../../../shared/ui/AppText';
import type { ExpectedBus } from '../model/arrivalRows';
import { listBusWarnings } from '../model/busWarnings';

export function BusWarnings({ buses }: { buses: readonly ExpectedBus[] }): ReactElement[] {
  return listBusWarnings(buses).map((warning) => (
    <AppText key={warning} variant="secondaryBold" color="warning">
      {warning}
    </AppText>
  ));
}
