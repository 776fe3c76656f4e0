import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useFieldInView } from './useFieldInView';

const box = (top, height) => ({ measureInWindow: report => report(0, top, 320, height) });

/** A page from 200 to 500 on the screen, scrolled by 700, is laid out anew. */
function scrollsWith(field) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const { ref, onScroll, onLayout } = renderHook(useFieldInView).result.current;
  ref.current = { getNativeScrollRef: () => box(200, 300), scrollTo: jest.fn() };
  onScroll({ nativeEvent: { contentOffset: { y: 700 } } });
  onLayout();
  return ref.current.scrollTo.mock.calls.map(([{ y }]) => y);
}

test('the page scrolls by as much of the field as is hidden, and otherwise stays', () => {
  expect(scrollsWith(box(480, 50))).toEqual([730]);
  expect(scrollsWith(box(450, 50))).toEqual([]);
  expect(scrollsWith(null)).toEqual([]);
});
