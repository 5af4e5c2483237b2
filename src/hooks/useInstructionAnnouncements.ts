import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { formatAnnouncement } from '../i18n/formatInstruction';
import type { AppStore } from '../store/createAppStore';
import { selectWalk } from '../store/guidance/guidanceSelectors';
import { instructionCued } from '../store/guidance/guidanceSlice';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

const useAppStore = useStore.withTypes<AppStore>();

/** Has the screen reader speak each cue and reroute status, on any screen and without a render. */
export function useInstructionAnnouncements(): void {
  const store = useAppStore();
  const { screenReader } = useServices();
  const { t } = useTranslation();
  const formatter = useFormatter();

  useEffect(
    () =>
      store.dispatch(
        addListener({
          actionCreator: instructionCued,
          effect: ({ payload }) =>
            screenReader.announceText(
              formatAnnouncement(payload.walk, t, formatter),
            ),
        }),
      ),
    [formatter, screenReader, store, t],
  );

  useEffect(() => {
    const getStatus = () => selectWalk(store.getState())?.rerouteStatus;
    let previousStatus = getStatus();

    return store.subscribe(() => {
      const status = getStatus();
      if (status && status !== previousStatus) {
        screenReader.announceText(t(`reroute.${status}`));
      }
      previousStatus = status;
    });
  }, [screenReader, store, t]);
}
