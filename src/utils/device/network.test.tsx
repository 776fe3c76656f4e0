import { act, screen } from '@testing-library/react-native';
import { system } from '../../../test/mocks/system';
import { zone } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { onReconnect } from './network';

test('only a network that comes back or takes over counts, and nothing is probed', async () => {
  const probe = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No network.'));
  const reconnected = jest.fn();
  const stop = onReconnect(reconnected);
  await new Promise(setImmediate);
  const countAfter = (...network) => {
    system.setNetwork(...network);
    return reconnected.mock.calls.length;
  };
  expect(countAfter('wifi', { strength: 40 })).toBe(0);
  expect(countAfter('none')).toBe(0);
  expect(countAfter('cellular')).toBe(1);
  expect(countAfter('wifi')).toBe(2);
  stop();
  expect(countAfter('cellular')).toBe(2);
  expect(probe).not.toHaveBeenCalled();
});

test.each([
  ['on return to the foreground', () => ['background', 'active'].forEach(system.setAppState)],
  ['on reconnecting', () => ['none', 'wifi'].forEach(type => system.setNetwork(type))],
])('another device’s edit appears %s', async (_, leaveAndReturn) => {
  const { backend } = await renderApp({ path: '/zones', records: [zone('front')] });
  await screen.findByText('Front');
  backend.put(zone('front', { name: 'Street side' }));
  act(leaveAndReturn);
  expect(await screen.findByText('Street side')).toBeOnTheScreen();
});
