import { AccessibilityInfo, type HostInstance } from 'react-native';
import { screenReaderService } from '../../src/device/screenReaderService';

it('reports an enabled screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  await expect(screenReaderService.isEnabled()).resolves.toBe(true);
});

it('queues an announcement behind current speech', () => {
  screenReaderService.announce('Paused');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Paused', {
    queue: true,
  });
});

it('moves focus with an accessibility event', () => {
  const element = {} as HostInstance;

  screenReaderService.moveFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});
