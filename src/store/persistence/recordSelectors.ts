import { shallowEqual } from 'react-redux';
import type { RootState } from '../types';
import { getVisitKey, RECORDS, VISIT_RECORD } from './records';
import type { RecordEntry } from './recordWriter';

const definitions = Object.values(RECORDS);

/** Returns what storage should hold for `state`, by key. */
export function selectRecordEntries(
  state: RootState,
): Map<string, RecordEntry> {
  // Visits precede the draw, so that a draw is never stored as arrived without its visit.
  const entries = new Map<string, RecordEntry>(
    state.visits.records.map(visit => [
      getVisitKey(visit),
      { format: VISIT_RECORD, data: visit },
    ]),
  );
  for (const format of definitions) {
    const data = format.selectData(state);
    if (!shallowEqual(data, format.defaultData)) {
      entries.set(format.key, { format, data });
    }
  }
  return entries;
}

export function haveRecordsChanged(
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    state.visits.records !== previousState.visits.records ||
    definitions.some(
      ({ selectData }) => selectData(state) !== selectData(previousState),
    )
  );
}
