import {
  isPinEnabled,
  loadPinDelaySeconds,
  removePin,
  setPin,
  verifyPin,
} from '../../services/pin/pin';
import { callService, serviceApi } from '../serviceApi';
import { withoutReloadRenders } from '../withoutReloadRenders';

const pinApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    isPinEnabled: build.query<boolean, void>({
      queryFn: callService(isPinEnabled),
      providesTags: ['settings'],
    }),
    pinDelaySeconds: build.query<number, void>({
      queryFn: callService(loadPinDelaySeconds),
      providesTags: ['settings'],
      keepUnusedDataFor: 0,
    }),
    verifyPin: build.mutation<boolean, string>({
      queryFn: callService(verifyPin),
    }),
    setPin: build.mutation<void, string>({ queryFn: callService(setPin) }),
    removePin: build.mutation<void, void>({ queryFn: callService(removePin) }),
  }),
});

export const useIsPinEnabledQuery = withoutReloadRenders(
  pinApi.useIsPinEnabledQuery,
);
export const {
  usePinDelaySecondsQuery,
  useVerifyPinMutation,
  useSetPinMutation,
  useRemovePinMutation,
} = pinApi;
