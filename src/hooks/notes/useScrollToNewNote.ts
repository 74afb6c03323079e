import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

interface NewNoteScroll {
  scrollViewProps: { ref: RefObject<ScrollView | null>; onContentSizeChange: () => void };
  /** Scrolls to the end at the next change of the content size. Call it before adding the note. */
  requestScroll: () => void;
}

export function useScrollToNewNote(): NewNoteScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isRequestedRef = useRef(false);

  function scrollIfRequested(): void {
    if (isRequestedRef.current) {
      isRequestedRef.current = false;
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onContentSizeChange: scrollIfRequested },
    requestScroll() {
      isRequestedRef.current = true;
    },
  };
}
