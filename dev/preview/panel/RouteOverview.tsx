import type { Coordinates } from '../../../src/domain/geo/coordinates';
import { getOffset, getPathLengthM } from '../simulator/geometry';
import { getRemainingPath, type Walk } from '../simulator/walk';

const WIDTH_PX = 280;
const HEIGHT_PX = 112;
const PADDING_PX = 16;

const STATUS_LABELS = {
  paused: 'Paused',
  walking: 'Walking',
  walkingBack: 'Walking back',
  offRoute: 'Off route',
};

/** Returns a north-up projection that fits `points` around the center of the view box. */
function createProjection(origin: Coordinates, points: Coordinates[]) {
  const offsets = [origin, ...points].map(point => getOffset(origin, point));
  const east = getRange(offsets.map(offset => offset.eastM));
  const north = getRange(offsets.map(offset => offset.northM));
  const metersPerPixel = Math.max(
    1,
    east.length / (WIDTH_PX - 2 * PADDING_PX),
    north.length / (HEIGHT_PX - 2 * PADDING_PX),
  );

  return (point: Coordinates) => {
    const { eastM, northM } = getOffset(origin, point);
    return `${(eastM - east.center) / metersPerPixel},${(north.center - northM) / metersPerPixel}`;
  };
}

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

export function RouteOverview({ walk }: { walk: Walk }) {
  const { headingDeg, path, position, walkStatus } = walk;
  const projectPoint = createProjection(position, path);
  const remainingPath = getRemainingPath(walk);

  return (
    <div className="route-overview">
      <svg
        viewBox={`${-WIDTH_PX / 2} ${-HEIGHT_PX / 2} ${WIDTH_PX} ${HEIGHT_PX}`}
        aria-hidden
      >
        <polyline points={path.map(projectPoint).join(' ')} opacity="0.25" />
        {walkStatus !== 'offRoute' && (
          <polyline points={remainingPath.map(projectPoint).join(' ')} />
        )}
        <circle
          transform={`translate(${projectPoint(path.at(-1) ?? position)})`}
          r="5"
          fill="#ea4335"
        />
        <g
          transform={`translate(${projectPoint(position)}) rotate(${headingDeg})`}
          fill="#007aff"
        >
          <path d="M0 0-9-15a18 18 0 0 1 18 0z" opacity="0.35" />
          <circle r="6" />
        </g>
      </svg>
      <p className="row">
        <span>{STATUS_LABELS[walkStatus]}</span>
        <span>{Math.round(getPathLengthM(remainingPath))} m to go</span>
      </p>
    </div>
  );
}
