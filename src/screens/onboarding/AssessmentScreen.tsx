import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { useAssessmentStartQuery } from '../../store/slices/profileSlice';
import { gradients } from '../../theme';
import { AssessmentChat } from './AssessmentChat';

export function AssessmentScreen({
  navigation,
}: StackScreenProps<'Assessment'>): ReactNode {
  const { t } = useTranslation();
  const query = useAssessmentStartQuery();
  if (query.data) {
    return <AssessmentChat start={query.data} />;
  }
  return (
    <Screen
      gradient={gradients.parchment}
      header={
        <ScreenHeader
          title={t('onboarding.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryFallback query={query} />
    </Screen>
  );
}
