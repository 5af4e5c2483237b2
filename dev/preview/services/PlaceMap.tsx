import { useId } from 'react';
import type { PlaceMapProps } from '../../../src/services/types';

const PALETTES = {
  light: {
    street: '#ffffff',
    block: '#eceef1',
    building: '#dfe2e8',
    avenue: '#fde9a9',
    park: '#c6e9c9',
    tree: '#a2d8a9',
    water: '#a9d7f5',
  },
  dark: {
    street: '#414856',
    block: '#242830',
    building: '#2d323c',
    avenue: '#6b6247',
    park: '#1f4231',
    tree: '#2a5a41',
    water: '#193a5c',
  },
};

const TREES = [
  [-116, -40],
  [-100, -46],
  [-108, -20],
  [-84, -36],
  [-60, -18],
  [-46, -42],
  [-42, -24],
];

/** Draws an invented neighborhood. `position` determines the angle of its street grid. */
export function PlaceMap({ position, colorScheme }: PlaceMapProps) {
  const patternId = useId();
  const palette = PALETTES[colorScheme];
  const angleDeg = ((Math.abs(position.lat + position.lng) * 1e5) % 60) - 30;

  return (
    <svg
      className="fill-parent"
      viewBox="-180 -110 360 200"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <pattern
        id={patternId}
        x="-26"
        y="-2"
        width="108"
        height="112"
        patternUnits="userSpaceOnUse"
      >
        <rect width="108" height="112" fill={palette.street} />
        <g fill={palette.block}>
          <rect x="4" y="4" width="58" height="48" rx="4" />
          <rect x="66" y="4" width="38" height="48" rx="4" />
          <rect x="4" y="60" width="100" height="48" rx="4" />
        </g>
        <path
          fill={palette.building}
          d="M9 9h22v17H9zM35 9h22v25H35zM9 30h22v17H9zM71 9h28v14H71zM71 27h18v20H71zM9 65h34v16H9zM9 85h22v18H9zM47 65h20v38H47zM71 65h28v22H71zM79 91h20v12H79z"
        />
      </pattern>
      <g transform={`rotate(${angleDeg})`}>
        <rect
          x="-260"
          y="-260"
          width="520"
          height="520"
          fill={`url(#${patternId})`}
        />
        <rect
          x="-130"
          y="-54"
          width="100"
          height="48"
          rx="4"
          fill={palette.park}
        />
        {TREES.map(([x, y]) => (
          <circle key={x} cx={x} cy={y} r="6" fill={palette.tree} />
        ))}
        <path
          d="M110-260C180-120 100-50 135 30S150 160 120 260"
          fill="none"
          stroke={palette.park}
          strokeWidth="40"
        />
        <path
          d="M110-260C180-120 100-50 135 30S150 160 120 260"
          fill="none"
          stroke={palette.water}
          strokeWidth="26"
        />
        <path
          d="M-260-58h520M-260 54h520"
          stroke={palette.street}
          strokeWidth="8"
        />
        <path d="M-260 54h520" stroke={palette.avenue} strokeWidth="10" />
      </g>
      <ellipse rx="7" ry="3" opacity="0.25" />
      <path
        d="M0 0C-3-10-14-17-14-28a14 14 0 0 1 28 0C14-17 3-10 0 0z"
        fill="#ea4335"
        stroke="#ffffff"
        strokeWidth="1.5"
      />
      <circle cy="-28" r="5" fill="#ffffff" />
    </svg>
  );
}
