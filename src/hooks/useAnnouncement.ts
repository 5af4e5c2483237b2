import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Has the screen reader speak `text` when it appears or changes on the focused screen. */
export function useAnnouncement(text: string | null): void {
  const { screenReader } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (text) {
        screenReader.announceText(text);
      }
    }, [screenReader, text]),
  );
}
