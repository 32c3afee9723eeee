import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ColorsProvider } from '@/design-system/useColors';
import { Sheet } from '../Sheet';
import { SheetProvider } from '../SheetProvider';

function SheetStack({ titles }: { titles: string[] }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ColorsProvider>
        <SheetProvider>
          {titles.map(title => (
            <Sheet key={title} title={title} onClose={jest.fn()}>
              {null}
            </Sheet>
          ))}
        </SheetProvider>
      </ColorsProvider>
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('TalkBack reads only the top sheet', async () => {
  render(<SheetStack titles={['Lower', 'Upper']} />);

  expect(await screen.findByRole('heading')).toHaveTextContent('Upper');
});

test('TalkBack reads the lower sheet again once the top one closes', async () => {
  render(<SheetStack titles={['Lower', 'Upper']} />);

  screen.rerender(<SheetStack titles={['Lower']} />);

  expect(await screen.findByRole('heading')).toHaveTextContent('Lower');
});
