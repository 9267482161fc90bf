import type { DailyReport } from '../../domain/advice/scoreState';
import { loadDailyReport } from '../../services/advice/loadDailyReport';
import { callService, serviceApi } from '../serviceApi';
import { withoutReloadRenders } from '../withoutReloadRenders';

const reportApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    dailyReport: build.query<DailyReport, void>({
      queryFn: callService(({ database, clock }) =>
        database.read(sql => loadDailyReport(sql, clock.getTime())),
      ),
      providesTags: [
        'insights',
        'alerts',
        'manualReadings',
        'cycle',
        'profile',
      ],
    }),
  }),
});

export const useDailyReportQuery = withoutReloadRenders(
  reportApi.useDailyReportQuery,
);
