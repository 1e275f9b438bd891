import { t } from '../../../shared/i18n/translate';
import type { ExpectedBus } from './arrivalRows';

const BUS_POSITIONS = t('arrivals.busPositions', { returnObjects: true });

type NameFormatter = (stopName: string) => string;

function getWarnings(expectedBus: ExpectedBus, bus: string, formatName: NameFormatter): string[] {
  const { otherDestination, isSecondVisit } = expectedBus;
  const warnings: string[] = [];
  if (otherDestination?.name) {
    warnings.push(t('arrivals.otherDestination', { bus, stop: formatName(otherDestination.name) }));
  } else if (otherDestination) {
    warnings.push(t('arrivals.unknownDestination', { bus }));
  }
  if (isSecondVisit) warnings.push(t('arrivals.secondVisit', { bus }));
  return warnings;
}

/** One sentence for each bus that does not go where its row suggests. */
export function listBusWarnings(
  buses: readonly ExpectedBus[],
  formatName: NameFormatter = (stopName) => stopName,
): string[] {
  return BUS_POSITIONS.flatMap((position, busIndex) => {
    const expectedBus = buses[busIndex];
    return expectedBus ? getWarnings(expectedBus, position, formatName) : [];
  });
}
