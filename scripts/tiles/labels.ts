import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { MAP_DATA, type Settlement } from './mapData';
import { createProjection, type Point } from './projection';
import type { Theme } from './themes';

type LabelSource = Settlement & { isWater?: boolean };

/** `x` and `y` are the centre, in world points. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Label extends Box {
  source: LabelSource;
  rows: { text: string; font: string; width: number; height: number }[];
  dot?: Box;
}

const MAX_DOT_ZOOM = 9;

const STYLES_BY_RANK = {
  0: { minZoom: 0, baseFontSize: 14, growthPerZoom: 1, dotRadius: 3.2 },
  1: { minZoom: 0, baseFontSize: 11, growthPerZoom: 0.8, dotRadius: 2.2 },
  2: { minZoom: 7, baseFontSize: 9.5, growthPerZoom: 0.35, dotRadius: 1.6 },
  3: { minZoom: 10, baseFontSize: 9.5, growthPerZoom: 0.25, dotRadius: 0 },
};

const WATER_BODIES: (Settlement & { minZoom: number })[] = [
  { ar: 'البحر الميت', en: 'Dead Sea', coordinates: [35.49, 31.53], rank: 3, minZoom: 9 },
  { ar: 'خليج العقبة', en: 'Gulf of Aqaba', coordinates: [34.9, 29.42], rank: 3, minZoom: 10 },
];

for (const [family, weight] of Object.entries({ Medium: '500Medium', SemiBold: '600SemiBold' })) {
  const fontPath = `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`;
  GlobalFonts.registerFromPath(require.resolve(fontPath), family);
}

/** Resolves collisions once per `zoom` in world points, so that labels continue across tiles. */
export function computeLabelLayout(zoom: number): Label[] {
  const sources: LabelSource[] = [
    ...WATER_BODIES.filter(body => zoom >= body.minZoom).map(body => ({ ...body, isWater: true })),
    ...MAP_DATA.settlements.filter(({ rank }) => zoom >= STYLES_BY_RANK[rank].minZoom),
  ];
  const labels: Label[] = [];
  for (const source of sources) {
    const padding = getLabelPadding(source, zoom);
    const label = listCandidates(source, zoom).find(
      candidate => !labels.some(other => hasCollision(candidate, other, padding)),
    );
    if (label) labels.push(label);
  }
  return labels;
}

function getLabelPadding({ rank }: LabelSource, zoom: number): number {
  if (rank <= 1) return 1;
  if (zoom <= 7) return 16;
  return zoom <= 10 ? 13 : 4;
}

function measureRows({ ar, en, rank }: LabelSource, zoom: number): Label['rows'] {
  const context = createCanvas(1, 1).getContext('2d');
  const { baseFontSize, growthPerZoom } = STYLES_BY_RANK[rank];
  const fontSize = baseFontSize + (zoom - 7) * growthPerZoom;
  return [
    { text: ar, size: fontSize, family: rank <= 1 ? 'SemiBold' : 'Medium' },
    { text: en, size: Math.max(8.5, fontSize * 0.72), family: 'Medium' },
  ].map(({ text, size, family }) => {
    const font = `${size}px ${family}`;
    context.font = font;
    return { text, font, width: context.measureText(text).width, height: size * 1.25 };
  });
}

/** Lists the possible positions of a label, best first. */
function listCandidates(source: LabelSource, zoom: number): Label[] {
  const rows = measureRows(source, zoom);
  const width = Math.max(...rows.map(row => row.width));
  const height = rows.reduce((sum, row) => sum + row.height, 0);
  const [x, y] = createProjection(zoom).projectPoint(source.coordinates);
  const label = { source, rows, x, y, width, height };
  if (source.isWater) return [label];
  if (zoom > MAX_DOT_ZOOM) return [{ ...label, y: y + height / 2 + 1 }];

  // The capital's label is farther from its dot, which a store cluster covers.
  const isCapital = source.rank === 0;
  const gap = isCapital ? 12 : 5;
  const offsets: Point[] = [
    [width / 2 + gap, isCapital ? 8 : 0],
    [width / 2 + gap, -8],
    [-width / 2 - gap, 0],
    [0, -height / 2 - gap],
    [0, height / 2 + gap],
  ];
  const dot = { x, y, width: 6, height: 4 };
  return offsets.map(([offsetX, offsetY]) => ({ ...label, dot, x: x + offsetX, y: y + offsetY }));
}

function hasCollision(label: Label, other: Label, padding: number): boolean {
  return (
    hasOverlap(label, other, padding) ||
    (!!label.dot && hasOverlap(label.dot, other)) ||
    (!!other.dot && hasOverlap(other.dot, label))
  );
}

function hasOverlap(first: Box, second: Box, padding = 0): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + padding &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + padding
  );
}

export function drawLabels(context: SKRSContext2D, labels: Label[], tileBox: Box, theme: Theme) {
  context.textAlign = 'center';
  context.lineWidth = 2.4;
  for (const label of labels.filter(candidate => hasOverlap(candidate, tileBox, 20))) {
    drawLabel(context, label, theme);
  }
}

function drawLabel(
  context: SKRSContext2D,
  { source, rows, dot, x, y, height }: Label,
  theme: Theme,
) {
  const isCity = source.rank <= 1;
  context.strokeStyle = source.isWater ? theme.water : theme.land;
  if (dot) {
    context.fillStyle = isCity ? theme.minorText : theme.secondaryText;
    context.beginPath();
    context.arc(dot.x, dot.y, STYLES_BY_RANK[source.rank].dotRadius, 0, 2 * Math.PI);
    context.stroke();
    context.fill();
  }
  const firstRowColor = isCity ? theme.text : theme.minorText;
  let rowTop = y - height / 2;
  for (const [rowIndex, row] of rows.entries()) {
    const settlementColor = rowIndex === 0 ? firstRowColor : theme.secondaryText;
    const baseline = rowTop + row.height * 0.72;
    context.font = row.font;
    context.fillStyle = source.isWater ? theme.waterText : settlementColor;
    context.strokeText(row.text, x, baseline);
    context.fillText(row.text, x, baseline);
    rowTop += row.height;
  }
}
