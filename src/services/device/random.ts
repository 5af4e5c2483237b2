// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';
import type { RandomSource } from '../types';

export const random: RandomSource = {
  getFraction: () => Math.random(),
  createId: () => createUuid(),
};
