import { Appearance } from 'react-native';

import { systemAppearance } from '../systemAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets the mode %s as the colour scheme %s', (mode, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemAppearance.setMode(mode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
