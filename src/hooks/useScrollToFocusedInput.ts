import { useEffect, useEffectEvent } from 'react';
import { type HostInstance, Keyboard, type ScrollView, TextInput } from 'react-native';

/** Leaves room for the hint or the error under the input. */
const BOTTOM_MARGIN = 32;

/** When the keyboard shrinks a scroll view, Android keeps the focused input visible and iOS does not. */
export function useScrollToFocusedInput(getScrollView: () => ScrollView | null | undefined): void {
  const scrollToFocusedInput = useEffectEvent(() => {
    const scrollView = getScrollView();
    const viewport = scrollView?.getNativeScrollRef();
    const input: HostInstance | null = TextInput.State.currentlyFocusedInput();
    if (!input || !viewport?.contains(input)) return;

    const hiddenHeight =
      input.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) scrollView?.scrollTo({ y: viewport.scrollTop + hiddenHeight });
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput());
    return () => subscription.remove();
  }, []);
}
