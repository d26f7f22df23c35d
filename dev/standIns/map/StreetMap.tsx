import {useId} from 'react';

import {CITY_CENTER} from '../../device/defaults';
import {projectCoordinates, type Viewport} from './projection';

const PALETTES = {
  dark: {
    land: '#10141C',
    lane: '#151A24',
    street: '#1A202C',
    avenue: '#222939',
    water: '#173456',
    park: '#14291F',
  },
  light: {
    land: '#E9ECF1',
    lane: '#F3F5F8',
    street: '#F9FAFC',
    avenue: '#FFFFFF',
    water: '#AFD0F3',
    park: '#CBE6CC',
  },
};

// Every length below is in metres from the city centre; y grows southwards.
const RIVER_PATH =
  'M-30000 3000 S-12000 -1500 -8000 900 S-4600 300 -3200 700 ' +
  'S-1000 700 0 140 S1700 -900 2900 -300 S5200 900 8000 -500 S20000 1500 30000 -2000';
const PARKS = [
  {x: -4450, y: 1100, width: 1100, height: 850},
  {x: 2350, y: 150, width: 850, height: 600},
  {x: 1220, y: 280, width: 340, height: 240},
  {x: 900, y: 1950, width: 1400, height: 900},
  {x: -1900, y: -2700, width: 1000, height: 700},
  {x: -520, y: -480, width: 260, height: 200},
];
const STREET_LAYERS = [
  {name: 'lane', spacing: 110, width: 9, maxMetersPerPixel: 6},
  {name: 'street', spacing: 770, width: 26, maxMetersPerPixel: 60},
  {name: 'avenue', spacing: 2310, width: 48, maxMetersPerPixel: 200},
] as const;

interface StreetMapProps {
  viewport: Viewport;
  colorScheme: 'light' | 'dark';
}

/** An invented street plan: the preview fetches no map tiles. */
export function StreetMap({viewport, colorScheme}: StreetMapProps) {
  const patternId = useId();
  const palette = PALETTES[colorScheme];
  const {metersPerPixel} = viewport;
  const origin = projectCoordinates(viewport, CITY_CENTER);
  const transform = `translate(${origin.x} ${origin.y}) scale(${1 / metersPerPixel})`;
  const layers = STREET_LAYERS.filter(
    layer => metersPerPixel <= layer.maxMetersPerPixel,
  );

  return (
    <>
      <rect width="100%" height="100%" fill={palette.land} />
      {layers.map(({name, spacing, width}) => (
        <g key={name}>
          <pattern
            id={patternId + name}
            width={spacing * 2}
            height={spacing * 2}
            patternUnits="userSpaceOnUse"
            patternTransform={`${transform} rotate(-13)`}>
            <path
              d={`M${spacing * 0.3} 0v${spacing * 2}M${spacing * 1.45} 0v${spacing * 2}M0 ${spacing * 0.4}h${spacing * 2}M0 ${spacing * 1.25}h${spacing * 2}`}
              stroke={palette[name]}
              strokeWidth={width + metersPerPixel * (width / 12)}
            />
          </pattern>
          <rect width="100%" height="100%" fill={`url(#${patternId + name})`} />
        </g>
      ))}
      <g transform={transform}>
        {PARKS.map(park => (
          <rect
            key={park.x}
            {...park}
            rx={park.height / 4}
            fill={palette.park}
          />
        ))}
        <path
          d={RIVER_PATH}
          fill="none"
          stroke={palette.water}
          strokeWidth={50 + metersPerPixel * 14}
        />
      </g>
    </>
  );
}
