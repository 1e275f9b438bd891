import { t } from '../../../shared/i18n/translate';
import type { ExpectedBus } from './arrivalRows';

const BUS_POSITIONS = t('arrivals.busPositions', { returnObjects: true });
const EACH_BUS = t('arrivals.eachBus');

type NameFormatter = (stopName: string) => string;

function getWarning(
  expectedBus: ExpectedBus,
  bus: string,
  formatName: NameFormatter,
): string | null {
  const { destinationName, endsElsewhere, isSecondVisit } = expectedBus;
  if (!endsElsewhere && !isSecondVisit) return null;
  const warningKey = isSecondVisit ? 'secondVisit' : 'endsElsewhere';
  return destinationName
    ? t(`arrivals.${warningKey}.named`, { bus, stop: formatName(destinationName) })
    : t(`arrivals.${warningKey}.unnamed`, { bus });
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
  const isUniform = nextBus && buses.length > 1 && buses.every((bus) => hasSamePath(bus, nextBus));
  const subjects = isUniform ? [EACH_BUS] : BUS_POSITIONS;
  return subjects.flatMap((subject, busIndex) => {
    const expectedBus = buses[busIndex];
    return (expectedBus && getWarning(expectedBus, subject, formatName)) ?? [];
  });
}
