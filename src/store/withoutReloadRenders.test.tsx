import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { createTestContext } from '../../test/createTestContext';
import { createStore } from './createStore';
import { serviceApi } from './serviceApi';
import { useProfileQuery } from './slices/profileSlice';

async function renderProfileQuery() {
  const context = await createTestContext();
  await seedProfile(context, { ageYears: 29 });
  const store = createStore(context);
  const useQuery = jest.fn(() => useProfileQuery());
  const { result } = renderHook(useQuery, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(result.current.data).toBeDefined());
  useQuery.mockClear();

  const reloadProfile = () =>
    act(async () => {
      store.dispatch(serviceApi.util.invalidateTags(['profile']));
      await Promise.all(
        store.dispatch(serviceApi.util.getRunningQueriesThunk()),
      );
      jest.runOnlyPendingTimers();
    });
  return { context, result, useQuery, reloadProfile };
}

it('does not render for a reload that returns the same data', async () => {
  const { useQuery, reloadProfile } = await renderProfileQuery();

  await reloadProfile();

  expect(useQuery).not.toHaveBeenCalled();
});

it('renders the data of a reload that changes it', async () => {
  const { context, result, reloadProfile } = await renderProfileQuery();
  await seedProfile(context, { ageYears: 30 });

  await reloadProfile();

  expect(result.current.data?.ageYears).toBe(30);
});
