import type { Language } from '../../domain/language';
import {
  LANGUAGE_SETTING,
  readSetting,
  writeSetting,
} from '../../services/settings';
import { callService, serviceApi } from '../serviceApi';
import { withoutReloadRenders } from '../withoutReloadRenders';

const languageApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    language: build.query<Language, void>({
      queryFn: callService(context => readSetting(context, LANGUAGE_SETTING)),
      providesTags: ['settings'],
    }),
    setLanguage: build.mutation<void, Language>({
      queryFn: callService((context, language) =>
        writeSetting(context, LANGUAGE_SETTING, language),
      ),
    }),
  }),
});

export const useLanguageQuery = withoutReloadRenders(
  languageApi.useLanguageQuery,
);
export const { useSetLanguageMutation } = languageApi;
