import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import type { AppStore } from '../store/createAppStore';
import { instructionCued } from '../store/guidance/guidanceSlice';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

const useAppStore = useStore.withTypes<AppStore>();

/** Has the screen reader speak each cued instruction, on any screen and without a render. */
export function useInstructionAnnouncements(): void {
  const { dispatch } = useAppStore();
  const { screenReader } = useServices();
  const { formatInstruction } = useFormatter();

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: instructionCued,
          effect: ({ payload }) =>
            screenReader.announceText(formatInstruction(payload)),
        }),
      ),
    [dispatch, formatInstruction, screenReader],
  );
}
