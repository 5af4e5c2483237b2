import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { formatInstruction } from '../i18n/formatInstruction';
import type { AppStore } from '../store/createAppStore';
import { instructionCued } from '../store/guidance/guidanceSlice';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

const useAppStore = useStore.withTypes<AppStore>();

/** Has the screen reader speak each cued instruction, on any screen and without a render. */
export function useInstructionAnnouncements(): void {
  const { dispatch } = useAppStore();
  const { screenReader } = useServices();
  const { t } = useTranslation();
  const formatter = useFormatter();

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: instructionCued,
          effect: ({ payload }) =>
            screenReader.announceText(formatInstruction(payload, t, formatter)),
        }),
      ),
    [dispatch, formatter, screenReader, t],
  );
}
