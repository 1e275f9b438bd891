const BLANK_SLOT = {
  OriginCode: '',
  DestinationCode: '',
  EstimatedArrival: '',
  Monitored: 0,
  VisitNumber: '',
  Load: '',
  Feature: '',
  Type: '',
};

/** A bus that is due `minutes` from now. It has no other field unless `fields` adds it. */
export function createBus(minutes, fields = {}) {
  return { EstimatedArrival: new Date(Date.now() + minutes * 60_000).toISOString(), ...fields };
}

/** One entry of an arrival reply's `Services`. */
export function createService(serviceNo, ...buses) {
  const [NextBus = BLANK_SLOT, NextBus2 = BLANK_SLOT, NextBus3 = BLANK_SLOT] = buses;
  return { ServiceNo: serviceNo, Operator: 'SBST', NextBus, NextBus2, NextBus3 };
}
