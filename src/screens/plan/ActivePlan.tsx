import IconMoonStars from '@tabler/icons-react-native/IconMoonStars';
import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { InfoNote } from '../../components/InfoNote';
import { PracticeRow } from '../../components/PracticeRow';
import { SectionHeader } from '../../components/SectionHeader';
import { listDayProgress } from '../../domain/plan/dayProgress';
import { getDayNumber, getPlanWeek } from '../../domain/plan/planCalendar';
import { isDaySleeper } from '../../domain/plan/routine';
import { PLAN_LENGTH_DAYS } from '../../domain/plan/types';
import { needsDoctorApproval } from '../../domain/practice/contraindications';
import { useLanguage } from '../../hooks/useLanguage';
import type { PlanDay } from '../../services/plan/openPlanDay';
import { DayStrip } from './DayStrip';
import { PlanHero } from './PlanHero';
import { SelectedDay } from './SelectedDay';
import { SwitchSuggestion } from './SwitchSuggestion';

export function ActivePlan({ planDay }: { planDay: PlanDay }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { plan } = planDay;
  const [selectedDate, setSelectedDate] = useState(plan.currentDate);
  const day = getDayNumber(plan, plan.currentDate);
  const total = PLAN_LENGTH_DAYS[plan.type];
  const currentWeek = getPlanWeek(plan, plan.currentDate);
  const selectedWeek = getPlanWeek(plan, selectedDate);
  return (
    <>
      <PlanHero
        type={plan.type}
        eyebrow={t('plan.dayOfTotal', { day, total })}
        subtitle={t('plan.week', {
          week: currentWeek.weekNumber,
          title: currentWeek.title[language],
        })}
        progress={day / total}
      />
      {planDay.isSwitchSuggested && (
        <SwitchSuggestion restlessNightCount={planDay.restlessNightCount} />
      )}
      <DayStrip
        days={listDayProgress(plan, planDay.earlierTasks)}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <SelectedDay
        planDay={planDay}
        date={selectedDate}
        onShowToday={() => setSelectedDate(plan.currentDate)}
      />
      {isDaySleeper(planDay.user.routine) && (
        <InfoNote icon={IconMoonStars} text={t('plan.daySleeperNote')} />
      )}
      {needsDoctorApproval(planDay.user.practitioner) &&
        !planDay.user.practitioner.needsMedicalCare && (
          <InfoNote icon={IconStethoscope} text={t('plan.askDoctor')} />
        )}
      <SectionHeader
        title={t('plan.aboutWeek', { week: selectedWeek.weekNumber })}
      />
      <AppText>{`${selectedWeek.introduction[language]} ${t('plan.weekThought')}`}</AppText>
      <PracticeRow practiceId={selectedWeek.reflectionId} variant="card" />
      <InfoNote text={t('plan.disclaimer')} />
    </>
  );
}
