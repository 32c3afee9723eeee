import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from '../layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

it('disallows RTL before reloading in English, so an Arabic phone does not mirror it', async () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  await layoutDirection.reloadWithDirection(false);

  expect(allowRtl).toHaveBeenCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
