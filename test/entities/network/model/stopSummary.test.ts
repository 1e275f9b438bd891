import {
  getSpokenStopSummary,
  summarizeStop,
} from '../../../../src/entities/network/model/stopSummary';
import { SAMPLE_NETWORK } from '../../../fakes/sampleNetwork';

function getSummary(stopCode) {
  return summarizeStop(SAMPLE_NETWORK, SAMPLE_NETWORK.stopsByCode.get(stopCode));
}

it('shortens a long list of services', () => {
  const serviceNumbers = Array.from({ length: 52 }, (_, index) => String(index + 1));

  expect(getSpokenStopSummary({ ...getSummary('01012'), serviceNumbers })).toMatch(
    /52 buses, including 1, 2, .* 11 and 12\.$/,
  );
});

it('says when no bus can be boarded', () => {
  expect(getSpokenStopSummary(getSummary('95129'))).toMatch(/No bus can be boarded here\.$/);
});
