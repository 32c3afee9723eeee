const lightTheme = {
  land: '#F3F1EC',
  foreignLand: '#E6E4DF',
  water: '#CFE3F2',
  shoreline: '#BBD5E9',
  urbanArea: '#EAE5DA',
  majorRoad: '#FFFFFF',
  minorRoad: '#FFFFFF',
  roadCasing: '#D0C8B7',
  railway: '#CFC9BD',
  border: '#A7A092',
  text: '#2A2E36',
  minorText: '#4D525C',
  secondaryText: '#656A73',
  waterText: '#3F6B91',
  reliefShadow: { rgb: [110, 98, 76], gain: 1.15 },
  reliefHighlight: { rgb: [255, 255, 255], gain: 4 },
};

export type Theme = typeof lightTheme;

const darkTheme: Theme = {
  land: '#14171D',
  foreignLand: '#0B0D11',
  water: '#0E2233',
  shoreline: '#16334B',
  urbanArea: '#1C2029',
  majorRoad: '#3F4756',
  minorRoad: '#323946',
  roadCasing: '#0E1015',
  railway: '#303642',
  border: '#586174',
  text: '#E8EBF0',
  minorText: '#BAC1CD',
  secondaryText: '#8F98A8',
  waterText: '#6C9BC2',
  reliefShadow: { rgb: [0, 0, 0], gain: 1.8 },
  reliefHighlight: { rgb: [150, 165, 195], gain: 0.8 },
};

export const THEMES = { light: lightTheme, dark: darkTheme };
