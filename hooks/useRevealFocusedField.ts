import { type RefObject, useEffect } from 'react';
import { type HostInstance, Keyboard, type ScrollView, TextInput } from 'react-native';

/** A ScrollView or a FlatList. */
interface Scroller {
  getNativeScrollRef: () => unknown;
}

const ROOM_FOR_AN_ERROR = 40;

/** When the keyboard shrinks a scroller, brings the field being typed in back into view. */
export function useRevealFocusedField(scroller: RefObject<Scroller | null>): void {
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const view = scroller.current?.getNativeScrollRef() as (ScrollView & HostInstance) | null;
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !view?.contains(field)) return;
      const wanted = field.getBoundingClientRect().bottom + ROOM_FOR_AN_ERROR;
      const hidden = wanted - view.getBoundingClientRect().bottom;
      if (hidden > 0) view.scrollTo({ y: view.scrollTop + hidden });
    });
    return () => listener.remove();
  }, [scroller]);
}
