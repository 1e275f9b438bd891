import { nativeNetwork, resetNativeMocks } from './nativeMocks';
import { connectivityService } from '../../src/device/connectivityService';

beforeEach(resetNativeMocks);

it('is offline without a connection', async () => {
  nativeNetwork.emitState({ isConnected: false });

  await expect(connectivityService.isOnline()).resolves.toBe(false);
});

it('is online on a connection that the system has not validated', async () => {
  nativeNetwork.emitState({ isConnected: true, isInternetReachable: false });

  await expect(connectivityService.isOnline()).resolves.toBe(true);
});

it('notifies a listener of each change', () => {
  const listener = jest.fn();
  connectivityService.subscribe(listener);

  nativeNetwork.emitState({ isConnected: false });
  nativeNetwork.emitState({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not repeat an unchanged status', () => {
  const listener = jest.fn();
  connectivityService.subscribe(listener);

  nativeNetwork.emitState({ isConnected: true, isInternetReachable: false });
  nativeNetwork.emitState({ isConnected: true, isInternetReachable: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify a removed listener', () => {
  const listener = jest.fn();
  const unsubscribe = connectivityService.subscribe(listener);

  unsubscribe();
  nativeNetwork.emitState({ isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});
