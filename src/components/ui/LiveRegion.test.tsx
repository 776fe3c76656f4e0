import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import React from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { LiveRegion } from './LiveRegion';

jest.useFakeTimers();

const announced = AccessibilityInfo.announceForAccessibilityWithOptions;
beforeEach(() => announced.mockClear());

/** What VoiceOver says when the answers follow each other as fast as keystrokes. */
function spokenFor([first, ...rest], { focused = true } = {}) {
  const navigation = { isFocused: () => focused };
  const region = text => (
    <NavigationContext value={navigation}>
      <LiveRegion testID="answer" text={text} />
    </NavigationContext>
  );
  render(region(first));
  for (const text of rest) {
    screen.rerender(region(text));
    jest.advanceTimersByTime(400);
  }
  jest.advanceTimersByTime(5000);
  return announced.mock.calls.map(([text]) => text);
}

test('VoiceOver hears the last of a run of answers, and Android has a live region', () => {
  const spoken = spokenFor(['Enter the area', 'Spread 0.2 lb', 'Spread 2.1 lb', 'Spread 20.8 lb']);
  expect(spoken).toEqual(Platform.select({ ios: ['Spread 20.8 lb'], android: [] }));
  expect(screen.getByTestId('answer')).toHaveProp('aria-live', 'polite');
});

test('an answer that ends as it began is not spoken', () => {
  expect(spokenFor(['Spread 20.8 lb', 'Spread 208 lb', 'Spread 20.8 lb'])).toEqual([]);
});

test('an answer on a tab that is out of view is not spoken', () => {
  expect(spokenFor(['Water today', 'Wait for rain'], { focused: false })).toEqual([]);
});
