import { AppState, type AppStateStatus } from 'react-native';
import { appState } from './appState';

function collectReports(states: AppStateStatus[]): boolean[] {
  const reports: boolean[] = [];
  AppState.currentState = 'active';
  appState.watchForeground(isForeground => reports.push(isForeground));

  const [, onChange] =
    jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  states.forEach(state => onChange?.(state));
  return reports;
}

it('reports leaving and returning once each', () => {
  expect(
    collectReports(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

it('reports nothing for a system dialog', () => {
  expect(collectReports(['inactive', 'active'])).toEqual([]);
});
