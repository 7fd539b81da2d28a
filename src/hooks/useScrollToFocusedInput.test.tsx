import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The scroll view is scrolled by 100, and the keyboard has moved its bottom edge to 400. */
function showKeyboard({ inputBottom, isInputInside = true }) {
  const scrollTo = jest.fn();
  const viewport = {
    scrollTop: 100,
    contains: () => isInputInside,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
  renderHook(() => useScrollToFocusedInput(() => ({ scrollTo, getNativeScrollRef: () => viewport })));

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

describe('useScrollToFocusedInput', () => {
  it('scrolls a covered input into view, with a margin', () => {
    expect(showKeyboard({ inputBottom: 600 })).toHaveBeenCalledWith({ y: 332 });
  });

  it('does not scroll for a visible input', () => {
    expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
  });

  it('does not scroll for an input outside the scroll view', () => {
    expect(showKeyboard({ inputBottom: 600, isInputInside: false })).not.toHaveBeenCalled();
  });
});
