import { t } from '../../../shared/i18n/translate';
import type { ExpectedBus } from './arrivalRows';

const BUS_POSITIONS = t('arrivals.busPositions', { returnObjects: true });
const EACH_BUS = t('arrivals.eachBus');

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

function hasSamePath(first: ExpectedBus, second: ExpectedBus): boolean {
  return (
    first.destinationCode === second.destinationCode && first.isSecondVisit === second.isSecondVisit
  );
}

/** A sentence for each bus that does not go where its row suggests, or one for them all. */
export function listBusWarnings(
  buses: readonly ExpectedBus[],
  formatName: NameFormatter = (stopName) => stopName,
): string[] {
  const [nextBus] = buses;
  if (nextBus && buses.length > 1 && buses.every((bus) => hasSamePath(bus, nextBus))) {
    return getWarnings(nextBus, EACH_BUS, formatName);
  }
  return BUS_POSITIONS.flatMap((position, busIndex) => {
    const expectedBus = buses[busIndex];
    return expectedBus ? getWarnings(expectedBus, position, formatName) : [];
  });
}
