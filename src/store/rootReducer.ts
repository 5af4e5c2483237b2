import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { billingSlice } from './account/billingSlice';
import { deviceSlice } from './device/deviceSlice';
import { drawSlice } from './draw/drawSlice';
import { lastWalkSlice } from './draw/lastWalkSlice';
import { searchAreasSlice } from './draw/searchAreasSlice';
import { filtersSlice } from './filtersSlice';
import { guidanceSlice } from './guidance/guidanceSlice';
import { noticeSlice } from './noticeSlice';
import { settingsSlice } from './settingsSlice';
import { verdictsSlice } from './visits/verdictsSlice';
import { visitsSlice } from './visits/visitsSlice';

export const rootReducer = combineSlices(
  accountSlice,
  billingSlice,
  deviceSlice,
  drawSlice,
  filtersSlice,
  guidanceSlice,
  lastWalkSlice,
  noticeSlice,
  searchAreasSlice,
  settingsSlice,
  verdictsSlice,
  visitsSlice,
);
