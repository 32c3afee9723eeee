import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeLocation } from '@test/fakeLocation';
import { createFakeMap } from '@test/fakeMap';
import { advanceTime, pressButton, pressControl, typeText } from '@test/renderApp';
import { listStoreNames, renderStores } from '@test/renderStores';
import { buildDailyHours, buildStore, USER_POSITION } from '@test/storeRecords';

const ALPHABETICAL_NAMES = [
  'Abdali Store',
  'Al-Husn Store',
  'Queen Alia Airport Store',
  'Sweifieh Store',
];

function getCamera() {
  return screen.getByTestId('tile-map').props.camera;
}

describe('location', () => {
  it.each(['requestable', 'denied', 'servicesOff'] as const)(
    'is alphabetical and does not prompt when access is %s',
    async access => {
      const { device } = await renderStores({ location: createFakeLocation(access) });

      expect(listStoreNames()).toEqual(ALPHABETICAL_NAMES);
      expect(device.location.requestAccess).not.toHaveBeenCalled();
    },
  );

  it.each(['requestable', 'denied', 'servicesOff'] as const)(
    'sorts by distance after "Enable location" when access was %s',
    async access => {
      const { device } = await renderStores({
        location: createFakeLocation(access, USER_POSITION),
      });

      await pressButton('Enable location');

      expect(device.location.requestAccess).toHaveBeenCalledWith(access);
      expect(listStoreNames()[0]).toBe('Sweifieh Store');
    },
  );

  it('notices access that was granted in Settings on return to the app', async () => {
    const location = createFakeLocation('denied', USER_POSITION);
    await renderStores({ location });

    focusManager.setFocused(false);
    await location.requestAccess('denied');
    focusManager.setFocused(true);
    await advanceTime();
    await advanceTime();

    expect(screen.getByText('0.5 km')).toBeVisible();
  });

  it('offers a retry when there is no fix', async () => {
    const { device } = await renderStores({ location: createFakeLocation('granted', null) });
    jest.mocked(device.location.getPosition).mockResolvedValue(USER_POSITION);

    await pressButton('Retry');

    expect(screen.getByText('0.5 km')).toBeVisible();
  });
});

describe('list', () => {
  it('updates a status while the screen is open', async () => {
    await renderStores({ stores: [buildStore({ hours: buildDailyHours('09:00', '12:01') })] });
    expect(screen.getByText('Closes soon · 12:01 PM')).toBeVisible();

    await advanceTime(65_000);

    expect(screen.getByText('Closed · opens Sun 9 AM')).toBeVisible();
  });

  it('shows the status at a chosen day and time', async () => {
    await renderStores();
    await pressButton('Filters');

    await pressControl('tab', 'Day and time');
    await pressControl('radio', 'Sunday');
    await pressControl('radio', '9 AM');
    await pressButton('30 minutes later');
    await pressButton('Show 2 stores');

    expect(screen.getByText('Open Sun 9:30 AM · until 5 PM')).toBeVisible();
  });

  it('filters by city', async () => {
    await renderStores();
    await pressButton('Filters');

    await pressControl('radio', 'Irbid');
    await pressButton('Show 1 store');

    expect(listStoreNames()).toEqual(['Al-Husn Store']);
  });

  it('shows when a match opens next if none is open now', async () => {
    await renderStores();

    await typeText('Store, area or city', 'wakalat');
    await pressControl('checkbox', 'Open now');

    expect(screen.getByText('Opening next')).toBeVisible();
    expect(listStoreNames()).toEqual(['Sweifieh Store']);
  });

  it('restores every store from the no-match state', async () => {
    await renderStores();
    await typeText('Store, area or city', 'zzz');

    await pressButton('Show all stores');

    expect(listStoreNames()).toEqual(ALPHABETICAL_NAMES);
  });

  it('filters by favorites', async () => {
    await renderStores();
    await pressButton(/^Sweifieh Store/);
    await pressButton('Details');
    await pressButton('Add to favorites');
    await pressButton('Back');

    await pressControl('checkbox', 'Favorites');

    expect(listStoreNames()).toEqual(['Sweifieh Store']);
  });
});

describe('map', () => {
  it('selects the row of a marker', async () => {
    await renderStores();

    await pressButton('Map marker: Al-Husn Store, Open');

    expect(screen.getByRole('button', { name: /^Al-Husn Store/ })).toBeExpanded();
  });

  it('moves to the marker of a row', async () => {
    await renderStores();

    await pressButton(/^Sweifieh Store/);

    expect(getCamera()).toMatchObject({ lng: 35.861, zoom: 12 });
    expect(screen.getByLabelText('Map marker: Sweifieh Store, Closed')).toBeVisible();
  });

  it('zooms into a cluster', async () => {
    await renderStores();

    await pressButton('2 stores, 1 open');

    expect(screen.getByLabelText('Map marker: Abdali Store, Open')).toBeVisible();
  });

  it('lists the stores of a cluster at the last zoom', async () => {
    await renderStores({ stores: [buildStore(), buildStore({ id: 'kiosk' })] });

    await pressButton('2 stores, 2 open');

    expect(screen.getByText('Stores in this area')).toBeVisible();
  });

  it("recentres on the user's position", async () => {
    await renderStores({ location: createFakeLocation('granted', USER_POSITION) });

    await pressButton('Show my location');

    expect(getCamera()).toMatchObject({ lng: USER_POSITION.lng, zoom: 12 });
  });

  it('says so when the position is outside the map', async () => {
    await renderStores({ location: createFakeLocation('granted', { lat: 51.5, lng: 0 }) });

    await pressButton('Show my location');

    expect(screen.getByText('You are outside the area of this map.')).toBeVisible();
  });

  it('is replaced by the list when it is unavailable', async () => {
    await renderStores({ map: createFakeMap({ isAvailable: false }) });

    expect(screen.queryByTestId('tile-map')).toBeNull();
    expect(listStoreNames()).toEqual(ALPHABETICAL_NAMES);
  });

  it('is replaced by the list when it fails to load', async () => {
    await renderStores();

    fireEvent(screen.getByTestId('tile-map'), 'loadError');
    await advanceTime();

    expect(screen.queryByTestId('tile-map')).toBeNull();
    expect(listStoreNames()).toEqual(ALPHABETICAL_NAMES);
  });
});
