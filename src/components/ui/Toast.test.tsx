import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import { ToastProvider, useToast } from './Toast';

jest.useFakeTimers();

const renderToast = () => renderHook(useToast, { wrapper: ToastProvider }).result.current;

test('a toast raised while the keyboard is open stands on top of it', async () => {
  const toast = renderToast();
  const [overlay] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const layout = { x: 0, y: 0, width: 375, height: 611 };
  await act(async () => overlay.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenX: 0, screenY: 407, width: 375, height: 260 },
    }),
  );

  act(() => toast('Removed.', { label: 'Undo', onPress() {} }));
  expect(overlay).toContainElement(screen.getByText('Undo'));
  expect(overlay).toHaveStyle({ justifyContent: 'flex-end', paddingBottom: 611 - 407 });
});

test('VoiceOver hears a toast and its action', () => {
  const announced = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const toast = renderToast();
  act(() => toast('Removed.', { label: 'Undo', onPress() {} }));
  expect(announced.mock.calls.map(([text]) => text)).toEqual(
    Platform.select({ ios: ['Removed. Undo is available.'], android: [] }),
  );
});

test('an action closes its toast, but not one that it raises', () => {
  const toast = renderToast();
  act(() => toast('Removed.', { label: 'Undo', onPress: () => toast('Put back.') }));
  fireEvent.press(screen.getByText('Undo'));
  expect(screen.queryByText('Removed.')).toBeNull();
  expect(screen.getByText('Put back.')).toBeOnTheScreen();
});
