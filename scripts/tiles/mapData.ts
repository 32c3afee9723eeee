import { readFileSync } from 'node:fs';

import type { Point } from './projection';

export interface Settlement {
  en: string;
  ar: string;
  coordinates: Point;
  /** 0 is the capital, 1 a city, 2 a town and 3 a village or district. */
  rank: 0 | 1 | 2 | 3;
}

interface MapData {
  border: Point[][];
  regionSea: Point[][];
  detailSea: Point[][];
  lakes: Point[][];
  urbanAreas: Point[][];
  railways: Point[][];
  majorRoads: Point[][];
  minorRoads: Point[][];
  /** In order of label priority. */
  settlements: Settlement[];
  reliefBounds: [west: number, south: number, east: number, north: number];
}

export const MAP_DATA: MapData = JSON.parse(readFileSync(`${__dirname}/data/jordan.json`, 'utf8'));
export const RELIEF_IMAGE_PATH = `${__dirname}/data/relief.png`;
