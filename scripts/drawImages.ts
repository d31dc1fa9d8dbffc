import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ALERT_ICONS, DIGIT, PIN_SIZES } from '../mobile/constants/markers.ts';
import { colors, mapColors, roadColors, signalColors } from '../mobile/constants/theme.ts';

/** Draws the map's markers and the app's icons into mobile/assets. */

const require = createRequire(import.meta.url);
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPHS = require(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`) as Record<
  string,
  number
>;
const fontFiles = [
  require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  require.resolve(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`),
];

type Size = { width: number; height: number };

/** `body` is drawn round the origin. */
function save(file: string, { width, height }: Size, body: string, zoom: number) {
  const box = `${-width / 2} ${-height / 2} ${width} ${height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${box}">${body}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: zoom },
    font: { fontFiles, loadSystemFonts: false },
  });
  const target = path.join('mobile/assets', file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, image.render().asPng());
}

function marker(name: string, size: Size, body: string) {
  save(`markers/${name}.png`, size, body, 1);
  save(`markers/${name}@3x.png`, size, body, 3);
}

const disc = (radius: number, fill: string, ring: string, ringWidth = 2) =>
  `<circle r="${radius + ringWidth / 2 + 1}" fill="${mapColors.casing}"/>
   <circle r="${radius}" fill="${fill}" stroke="${ring}" stroke-width="${ringWidth}"/>`;

const letter = (text: string, size: number, fill: string) =>
  `<text y="${size * 0.364}" font-family="Inter" font-weight="700" font-size="${size}" text-anchor="middle" fill="${fill}">${text}</text>`;

const glyph = (name: string, size: number, fill: string) =>
  `<text y="${size * 0.375}" font-family="Material Design Icons" font-size="${size}" text-anchor="middle" fill="${fill}">&#${GLYPHS[name]};</text>`;

const { disc: DISC, counted: COUNTED, flag: FLAG, vehicle: VEHICLE } = PIN_SIZES;

for (const phase of ['green', 'amber', 'red'] as const) {
  marker(`lamp-${phase}`, DISC, disc(16, signalColors[phase], colors.text));
  marker(`dot-${phase}`, DISC, disc(4, signalColors[phase], signalColors[phase], 1));
}
marker(
  'lamp-unknown',
  DISC,
  disc(13, colors.inset, colors.soft) + glyph('traffic-light', 16, colors.soft),
);
marker(
  'lamp-delayed',
  DISC,
  disc(16, signalColors.unknown, colors.text) + glyph('clock-alert-outline', 20, colors.screen),
);
marker('dot-unknown', DISC, disc(4, colors.muted, colors.muted, 1));
marker(
  'lamp-uncovered',
  DISC,
  disc(10, colors.screen, colors.muted, 1.5) + glyph('minus', 14, colors.soft),
);
marker('dot-uncovered', DISC, disc(3.5, colors.screen, colors.muted, 1.5));

function flag(name: string, fill: string, icon: string, ink: string) {
  const stem = `<path d="M-6 10 L0 ${FLAG.headHeight - 1} L6 10 Z" fill="${colors.text}" stroke="${mapColors.casing}" stroke-linejoin="round"/>`;
  const head = disc(13, fill, colors.text) + glyph(icon, 18, ink);
  marker(
    name,
    FLAG,
    `<g transform="translate(0 ${FLAG.height / 2 - FLAG.headHeight})">${stem}${head}</g>`,
  );
}

for (const [kind, icon] of Object.entries(ALERT_ICONS)) {
  flag(`alert-${kind}`, colors.text, icon, colors.screen);
}
flag('destination', mapColors.carPark, 'flag-checkered', roadColors.sign);

const carPark = disc(11, mapColors.carPark, colors.text) + letter('P', 14, roadColors.sign);
marker('car-park', DISC, carPark);
marker(
  'car-park-counted',
  COUNTED,
  `<rect x="-32" y="-12.5" width="66" height="25" rx="12.5" fill="${colors.text}" stroke="${mapColors.casing}"/>
   <g transform="translate(-21)">${carPark}</g>`,
);

marker(
  'vehicle',
  VEHICLE,
  `<circle r="26" fill="${mapColors.vehicle}" opacity="0.14"/>
   <path d="M0 -18 L14 15 L0 8 L-14 15 Z" fill="${mapColors.vehicle}" stroke="${mapColors.casing}" stroke-width="5" stroke-linejoin="round" paint-order="stroke"/>`,
);
marker(
  'vehicle-still',
  VEHICLE,
  `<circle r="20" fill="${mapColors.vehicle}" opacity="0.14"/>${disc(7, colors.information, mapColors.vehicle, 3)}`,
);

for (let digit = 0; digit <= 9; digit++) {
  marker(`digit-${digit}`, PIN_SIZES.digit, letter(String(digit), DIGIT.fontSize, colors.screen));
}

/** A signal head whose green lamp is the way ahead. */
const emblem = (scale: number) =>
  `<g transform="scale(${scale})">
    <rect x="-17" y="-42" width="34" height="84" rx="17" fill="${roadColors.housing}" stroke="${colors.accent}" stroke-width="3"/>
    <circle cy="-24" r="9.5" fill="${signalColors.red}"/>
    <circle r="9.5" fill="${signalColors.amber}"/>
    <path d="M0 15 L9 32 L0 28 L-9 32 Z" fill="${signalColors.green}" stroke="${signalColors.green}" stroke-width="2.5" stroke-linejoin="round"/>
  </g>`;

const ICON = { width: 128, height: 128 };
const ground = `<rect x="-64" y="-64" width="128" height="128" fill="${colors.card}"/>`;
save('images/icon.png', ICON, ground + emblem(1.12), 8);
// Android masks all but the middle two thirds.
save('images/adaptive-icon.png', ICON, emblem(0.78), 8);
save('images/favicon.png', ICON, emblem(1.44), 0.5);
