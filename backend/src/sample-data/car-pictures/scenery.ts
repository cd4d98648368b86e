const HORIZON = 520;

interface Light {
  sky: [top: string, bottom: string];
  sun: string;
  sunHeight: number;
  far: string;
  near: string;
  shade: string;
  water: string;
  leaves: string;
}

export const LIGHTS = {
  noon: {
    sky: ['#4BA3E3', '#D9EEF9'],
    sun: '#FFFBEA',
    sunHeight: 350,
    far: '#EBCF9E',
    near: '#DDB273',
    shade: '#B98A4E',
    water: '#1F9BC4',
    leaves: '#2F7D55',
  },
  sunset: {
    sky: ['#54427F', '#FDB365'],
    sun: '#FFE9B8',
    sunHeight: 240,
    far: '#C2705E',
    near: '#96525A',
    shade: '#6B3C52',
    water: '#56558F',
    leaves: '#3A2841',
  },
} satisfies Record<string, Light>;

// Everything below stands on the horizon, so heights are negative.

function pyramid({ far, shade }: Light, x: number, height: number): string {
  const half = height * 0.85;
  return `<path d="M${x - half} 0L${x} ${-height}L${x + half} 0z" fill="${shade}"/>
    <path d="M${x - half * 0.3} 0L${x} ${-height}L${x + half} 0z" fill="${far}"/>`;
}

function palm({ leaves, shade }: Light, x: number, scale: number): string {
  const fronds = [-65, -30, 5, 40].flatMap((angle) =>
    [1, -1].map(
      (side) =>
        `<path transform="scale(${side} 1) rotate(${angle})" d="M0 0q60-42 118 18Q58-12 0 0"/>`,
    ),
  );
  return `<g transform="translate(${x} 50) scale(${scale})">
    <path d="M-11 0q2-170 28-300h10Q8-170 11 0z" fill="${shade}"/>
    <g transform="translate(22 -300)" fill="${leaves}">${fronds.join('')}</g></g>`;
}

function felucca({ sun, shade }: Light, x: number, scale: number): string {
  return `<g transform="translate(${x} -20) scale(${scale})">
    <path d="M-55-22Q-20-130 60-215Q30-110 48-22z" fill="${sun}"/>
    <path d="M-70-14H72L52 8H-48z" fill="${shade}"/></g>`;
}

const minaret = (x: number, height: number): string =>
  `<path d="M${x - 15} 0V${110 - height}h-8v-12h13v-50h-5l15-48 15 48h-5v50h13v12h-8V0z"/>`;

const water = (light: Light, depth: number): string =>
  `<rect y="${-depth}" width="1280" height="${depth + 50}" fill="${light.water}"/>
   <path d="M30-30h90M150 10h70M1130-40h110M1080 14h90M620-50h120" stroke="${light.sun}"
     stroke-width="4" stroke-linecap="round" opacity=".45"/>`;

const LANDMARKS = {
  pyramids: (light) => `${pyramid(light, 640, 300)}${pyramid(light, 320, 370)}
    ${pyramid(light, 1090, 190)}
    <path d="M0-30q300-50 640 0t640-20V50H0z" fill="${light.near}"/>`,
  city: (light) => `
    <path d="M0 0v-170h70v-50h80v90h520v-110h70v40h60v-70h80v120h190v-60h80v50h60v-40h70V0z" fill="${light.far}"/>
    <g fill="${light.near}">${minaret(230, 390)}${minaret(540, 390)}
      <path d="M260 0v-190h35a90 105 0 0 1 86-105v-34h8v34a90 105 0 0 1 86 105h35V0z"/>
      <path d="M0 50V-90h1280V50z"/></g>${palm(light, 1170, 1)}`,
  corniche: (light) => `${water(light, 130)}
    <path d="M0-110v-110h90v-110h24v16h22v-16h24v30h130v-30h24v16h22v-16h24v110h110v110z" fill="${light.near}"/>
    <path d="M122-260v-24h16v24zM332-260v-24h16v24zM210-190v-45a25 25 0 0 1 50 0v45z" fill="${light.shade}"/>
    <g transform="translate(0 -80)">${felucca(light, 1170, 0.6)}</g>`,
  mountains: (light) => `
    <path d="M0 0v-240l130-90 90 60 140-110 150 140 90-50 170 130 130-40 380 130V0z" fill="${light.far}"/>
    <path d="M0 0v-150l170-80 150 70 130-60 330 150V0z" fill="${light.near}"/>
    ${water(light, 90)}${palm(light, 1190, 1.15)}${palm(light, 60, 0.85)}`,
  nile: (light) => `<path d="M0 0v-190q240-110 520-20t760-10V0z" fill="${light.far}"/>
    <path d="M0 0v-130q300-30 640 0t640-10V0z" fill="${light.leaves}"/>
    ${water(light, 110)}${felucca(light, 130, 1.35)}${palm(light, 1180, 1.2)}`,
} satisfies Record<string, (light: Light) => string>;

export type Landmark = keyof typeof LANDMARKS;

export function scenery(landmark: Landmark, light: Light): string {
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${light.sky[0]}"/><stop offset=".8" stop-color="${light.sky[1]}"/>
    </linearGradient>
    <rect width="1280" height="${HORIZON}" fill="url(#sky)"/>
    <g transform="translate(0 ${HORIZON})">
      <g transform="translate(960 ${-light.sunHeight})" fill="${light.sun}">
        <circle r="90" opacity=".25"/><circle r="56"/>
      </g>
      ${LANDMARKS[landmark](light)}
      <rect y="46" width="1280" height="240" fill="#3B3F4A"/>
      <rect y="40" width="1280" height="14" fill="#E5E2DA"/>
      <path d="M0 47h1280" stroke="#23252C" stroke-width="14" stroke-dasharray="64"/>
      <path d="M0 235h1280" stroke="#E5E2DA" stroke-width="8" stroke-dasharray="130 90" opacity=".7"/>
    </g>`;
}
