import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { Line } from '@/data/api/schema';
import { FakeServer } from '@test/fakeServer';
import { buildBilledLine } from '@test/invoiceRecords';
import { buildHome, buildLine } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const WORK_LINE = buildBilledLine({ id: 'line-2', nickname: 'Work' });

function renderHome({
  actionKeys,
  lines = [buildLine()],
}: { actionKeys?: string[]; lines?: Line[] } = {}) {
  const server = new FakeServer();
  let shortcuts = actionKeys?.map((actionKey, position) => ({ actionKey, position }));
  server.setResponse('get', '/v1/home', () => buildHome({ lines, shortcuts }));
  server.setResponse('put', '/v1/me/shortcuts', body => void (shortcuts = body.shortcuts));
  return renderApp({ server });
}

function listBarLabels() {
  return within(screen.getByLabelText('Shortcuts'))
    .getAllByText(/./)
    .map(label => label.props.children);
}

function performMoveAction(name: string, actionName: 'moveUp' | 'moveDown') {
  fireEvent(screen.getByLabelText(`Reorder ${name}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function saveWithoutRecharge() {
  await pressButton('Edit');
  await pressButton('Remove Recharge');
  await pressButton('Save');
}

describe('the bar', () => {
  it.each([
    ['prepaid', buildLine(), ['Recharge', 'Gifts', 'Services', 'Voucher', 'Shop', 'Help']],
    ['postpaid', WORK_LINE, ['Bills', 'Gifts', 'Services', 'History', 'Shop', 'Help']],
  ])('has defaults for a %s line', async (_, line, expected) => {
    await renderHome({ lines: [line] });

    expect(listBarLabels()).toEqual(expected);
  });

  it("shows the account's shortcuts and skips an unknown key", async () => {
    await renderHome({ actionKeys: ['open_shop', 'future_action', 'recharge'] });

    expect(listBarLabels()).toEqual(['Shop', 'Recharge']);
  });
});

describe('the editor', () => {
  it('reorders with a screen reader action', async () => {
    await renderHome({ actionKeys: ['recharge', 'send_gift'] });
    await pressButton('Edit');

    performMoveAction('Recharge', 'moveDown');
    await pressButton('Save');

    expect(listBarLabels()).toEqual(['Gifts', 'Recharge']);
  });

  it('adds an action at the end', async () => {
    await renderHome({ actionKeys: ['recharge'] });
    await pressButton('Edit');

    await pressButton('Add Stores');
    await pressButton('Save');

    expect(listBarLabels()).toEqual(['Recharge', 'Stores']);
  });

  it('adds a removed action again', async () => {
    await renderHome({ actionKeys: ['recharge', 'send_gift'] });
    await pressButton('Edit');

    await pressButton('Remove Recharge');
    await pressButton('Add Recharge');
    await pressButton('Save');

    expect(listBarLabels()).toEqual(['Gifts', 'Recharge']);
  });

  it('refuses a seventh action', async () => {
    await renderApp({ path: '/shortcuts' });

    await pressButton('Add Stores');

    expect(screen.getByText('Home holds 6 shortcuts. Remove one first.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove Stores' })).toBeNull();
  });

  it('evicts the last shortcut when an action moves into a full bar', async () => {
    await renderHome();
    await pressButton('Edit');

    performMoveAction('Pay bill', 'moveUp');
    await pressButton('Save');

    expect(listBarLabels()).toEqual([
      'Recharge',
      'Gifts',
      'Services',
      'Voucher',
      'Shop',
      'Pay bill',
    ]);
  });

  it('discards the edit on Close', async () => {
    await renderHome({ actionKeys: ['recharge', 'send_gift'] });
    await pressButton('Edit');

    await pressButton('Remove Recharge');
    await pressButton('Close');

    expect(listBarLabels()).toEqual(['Recharge', 'Gifts']);
  });
});

describe('synchronization', () => {
  const EXPECTED_UPLOAD = { body: { shortcuts: [{ actionKey: 'send_gift', position: 0 }] } };

  it('shows an offline edit without a request', async () => {
    const { server } = await renderHome({ actionKeys: ['recharge', 'send_gift'] });
    act(() => onlineManager.setOnline(false));

    await saveWithoutRecharge();

    expect(listBarLabels()).toEqual(['Gifts']);
    expect(server.listRequests('put', '/v1/me/shortcuts')).toEqual([]);
  });

  it('uploads an offline edit on reconnection', async () => {
    const { server } = await renderHome({ actionKeys: ['recharge', 'send_gift'] });
    act(() => onlineManager.setOnline(false));
    await saveWithoutRecharge();

    act(() => onlineManager.setOnline(true));
    await advanceTime();

    expect(server.listRequests('put', '/v1/me/shortcuts')).toMatchObject([EXPECTED_UPLOAD]);
  });

  it('keeps an edit whose upload failed', async () => {
    const { server } = await renderHome({ actionKeys: ['recharge', 'send_gift'] });
    server.setNetworkFailure('put', '/v1/me/shortcuts');

    await saveWithoutRecharge();

    expect(listBarLabels()).toEqual(['Gifts']);
  });

  it('uploads a stored edit at launch', async () => {
    const state = { unsyncedKeys: ['send_gift'] };
    await AsyncStorage.setItem('user:user-1:shortcuts', JSON.stringify({ state, version: 0 }));

    const { server } = await renderHome();

    expect(server.listRequests('put', '/v1/me/shortcuts')).toMatchObject([EXPECTED_UPLOAD]);
  });
});

describe('an action that does not apply to the active line', () => {
  it('opens on the line that the user chooses', async () => {
    await renderHome({
      actionKeys: ['renew_plan'],
      lines: [WORK_LINE, buildLine({ nickname: 'Personal' })],
    });
    await pressButton('Renew');

    fireEvent.press(screen.getByRole('radio'));
    await advanceTime();

    expect(screen).toHavePathname('/line');
    expect(screen.getByRole('heading', { name: 'Personal' })).toBeOnTheScreen();
  });

  it('offers Add line when no line qualifies', async () => {
    await renderHome({ actionKeys: ['pay_bill'] });

    await pressButton('Pay bill');
    await pressButton('Add line');

    expect(screen).toHavePathname('/add-line');
  });
});
