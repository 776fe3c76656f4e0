import { useRef, type Ref } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

type PageProps = Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & { ref?: Ref<ScrollView> };

/** Props for a page. When a growing answer pushes the field in use off it, they scroll it back. */
export function useFieldInView(): PageProps {
  const page = useRef<ScrollView>(null);
  const scrolledBy = useRef(0);
  const reveal = (fieldBottom: number): void =>
    page.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
      const hidden = fieldBottom - (top + height);
      if (hidden > 0) {
        page.current?.scrollTo({ y: scrolledBy.current + hidden, animated: false });
      }
    });
  return {
    ref: page,
    onScroll: event => (scrolledBy.current = event.nativeEvent.contentOffset.y),
    onLayout: () =>
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, top, _width, height) =>
        reveal(top + height),
      ),
  };
}
