import fc from 'fast-check';
import { buildPlace, DESTINATION } from '../../../test/builders';
import { launchStore } from '../../../test/launchStore';
import { buildRoute, getPoint, ORIGIN } from '../../../test/routeBuilders';
import { readStoredVisits } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime } from '../../../test/timers';
import { selectWalk } from '../guidance/guidanceSelectors';
import { selectVisits } from '../visits/visitsSelectors';
import { selectActiveDraw, selectRevealedVisit } from './drawSelectors';
import { revealClosed } from './drawSlice';
import { abandonDraw, startDraw } from './drawThunks';

const EVENT_WEIGHTS = {
  draw: 3,
  respond: 6,
  failRequest: 1,
  moveToOrigin: 2,
  moveOffRoute: 1,
  moveToPlace: 2,
  wait: 1,
  giveUp: 1,
  closeReveal: 1,
  restart: 1,
};

const eventSequences = fc.array(
  fc.oneof(
    ...Object.entries(EVENT_WEIGHTS).map(([event, weight]) => ({
      arbitrary: fc.constant(event),
      weight,
    })),
  ),
  { minLength: 20, maxLength: 50 },
);

/** Each search finds a new place, which every step of its route names. Requests settle on demand. */
function deferRequests({ api }) {
  const pendingRequests = [];
  const deferResponse = response =>
    new Promise((resolve, reject) => {
      pendingRequests.push({ resolve: () => resolve(response), reject });
    });

  api.searchPlaces.mockImplementation(() => {
    const place = buildPlace(`P${api.searchPlaces.mock.calls.length}X`);
    return deferResponse({ places: [place], filteredCount: 0 });
  });
  api.getRoute.mockImplementation((_from, { name }) => {
    const route = buildRoute([ORIGIN, getPoint(300, 0), DESTINATION]);
    const steps = route.steps.map(step => ({
      ...step,
      instruction: `Turn towards ${name}`,
    }));
    return deferResponse({ ...route, steps });
  });
  return pendingRequests;
}

/** Returns the state after each event, and the visits that are stored at the end. */
async function runEvents(events) {
  const services = createTestServices();
  const pendingRequests = deferRequests(services);
  let store = await launchStore(services);
  const handlers = {
    draw: () => store.dispatch(startDraw()),
    respond: () => pendingRequests.shift()?.resolve(),
    failRequest: () =>
      pendingRequests.pop()?.reject(new Error('Request failed')),
    moveToOrigin: () => services.location.setReading(ORIGIN),
    moveOffRoute: () => services.location.setReading(getPoint(100, 100)),
    moveToPlace: () => services.location.setReading(DESTINATION),
    wait: () => advanceTime(11_000),
    giveUp: () => store.dispatch(abandonDraw()),
    closeReveal: () => store.dispatch(revealClosed()),
    restart: async () => {
      store.killProcess();
      store = await launchStore(services);
    },
  };

  const states = [];
  for (const event of events) {
    await handlers[event]();
    await advanceTime();
    states.push(store.getState());
  }
  store.killProcess();
  return { states, visits: readStoredVisits(services) };
}

function assertForAnyEventOrder(assertOutcome) {
  return fc.assert(
    fc.asyncProperty(eventSequences, async events => {
      assertOutcome(await runEvents(events));
    }),
    { seed: 1, numRuns: 60 },
  );
}

it('ends a draw before another one starts', () =>
  assertForAnyEventOrder(({ states }) => {
    const activeDrawIds = new Set();
    for (const { current } of states.map(state => state.draw)) {
      if (current?.state === 'active') {
        activeDrawIds.add(current.id);
      } else {
        activeDrawIds.delete(current?.id);
      }
      expect(activeDrawIds.size).toBeLessThanOrEqual(1);
    }
  }));

it('never changes the state of a draw that has ended', () =>
  assertForAnyEventOrder(({ states }) => {
    const finalStates = new Map();
    for (const draw of states.flatMap(state => state.draw.current ?? [])) {
      expect(draw.state).toBe(finalStates.get(draw.id) ?? draw.state);
      if (draw.endedAt) {
        finalStates.set(draw.id, draw.state);
      }
    }
  }));

it('stores exactly one visit for each arrival', () =>
  assertForAnyEventOrder(({ states, visits }) => {
    const arrivedDrawIds = states
      .map(state => state.draw.current)
      .filter(draw => draw?.state === 'arrived')
      .map(draw => draw.id);

    expect(visits.map(visit => visit.drawId)).toEqual([
      ...new Set(arrivedDrawIds),
    ]);
  }));

it('gives the screens no name before arrival', () =>
  assertForAnyEventOrder(({ states }) => {
    for (const state of states.filter(selectActiveDraw)) {
      const screenData = [
        selectWalk(state),
        selectRevealedVisit(state),
        selectVisits(state),
      ];

      expect(JSON.stringify(screenData)).not.toContain(
        selectActiveDraw(state).place.name,
      );
    }
  }));
