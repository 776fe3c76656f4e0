import { signedInStore } from '../../../../test/account';
import { on, watered } from '../../../../test/watering';
import { weatherWith } from '../../../../test/weather';
import { plannedSprayOf } from '../../lawn/spray/plannedSprays';
import { selectRecords } from '../records/selectors';
import { fetchWeather, selectWeatherRequest, weatherCache } from './request';
import { editEntries } from './watering';

describe('fetching', () => {
  test('callers share one request, and a fresh copy needs none until the user asks', async () => {
    const { store, backend } = await signedInStore();
    const reply = jest.fn(() => weatherWith());
    backend.replies['/weather'] = reply;
    const fetch = force => store.dispatch(fetchWeather({ zip: '11772', force }));
    await Promise.all([fetch(), fetch()]);
    await fetch();
    expect(reply).toHaveBeenCalledTimes(1);
    await fetch(true);
    expect(reply).toHaveBeenCalledTimes(2);
  });

  test('a failure keeps its reason and the old copy, until a request works', async () => {
    const { store, backend } = await signedInStore();
    const fetchWith = async reply => {
      backend.replies['/weather'] = () => reply;
      await store.dispatch(fetchWeather({ zip: '11772', force: true }));
      return selectWeatherRequest(store.getState(), '11772').failure?.message;
    };
    await fetchWith(weatherWith());
    expect(await fetchWith({ nonsense: true })).toMatch(/could not be read/);
    expect(weatherCache.select(store.getState()).payload.zip).toBe('11772');
    expect(await fetchWith(weatherWith())).toBeUndefined();
  });
});

test('undoing an edit brings back what it moved or replaced', async () => {
  const { store } = await signedInStore();
  const entries = () => selectRecords(store.getState(), 'watering');
  const [atNine, atNoon] = [9, 12].map(hour => plannedSprayOf(on(1), hour, ['weedKiller']));
  const cut = { ...watered(3, 0.3), kind: 'timerRun' };
  await store.dispatch(editEntries({ add: [atNine, cut] }));
  const before = entries();
  const undo = await store.dispatch(
    editEntries({ add: [atNoon, { ...cut, inches: 0 }], remove: [atNine] }),
  );
  expect(entries()).not.toContainEqual(atNine);
  await store.dispatch(editEntries(undo));
  expect(new Set(entries())).toEqual(new Set(before));
});
