import type { TFunction } from 'i18next';
import type { AlertRecord, Departure } from '../../domain/alerts/types';
import type { LifeStage } from '../../domain/profile/types';
import { formatInputValue } from '../../i18n/formatInputValue';
import type { Formats } from '../../i18n/formats';

export interface DepartureText {
  name: string;
  value: string;
  usual: string;
  isRaised: boolean;
}

interface AlertText {
  title: string;
  /** Her figure and her usual one, or the lead-in to `departures`. */
  figures: string;
  departures: DepartureText[];
  causes: string;
  action: string;
}

type AlertFinding = AlertRecord['finding'];

function describeDeparture(
  { key, value, usualValue }: Departure,
  t: TFunction,
  formats: Formats,
): DepartureText {
  return {
    name: t(`advice.inputs.${key}`),
    value: formatInputValue(formats, key, value),
    usual: t('alerts.multipleVitals.usual', {
      usual: formatInputValue(formats, key, usualValue),
    }),
    isRaised: value > usualValue,
  };
}

function describeFigures(
  finding: AlertFinding,
  t: TFunction,
  formats: Formats,
): string {
  if (finding.rule === 'multipleVitals') {
    return t('alerts.multipleVitals.figures');
  }
  if (finding.rule === 'spo2Low') {
    const value = formatInputValue(formats, 'spo2', finding.value);
    const minutes = finding.durationMin;
    return finding.usualValue === null
      ? t('alerts.spo2Low.figuresWithoutUsual', { value, minutes })
      : t('alerts.spo2Low.figures', {
          value,
          minutes,
          usual: formatInputValue(formats, 'spo2', finding.usualValue),
        });
  }
  const { key, value, usualValue } = finding.departure;
  return t(`alerts.${key === 'rhr' ? 'rhrHigh' : key}.figures`, {
    value: formatInputValue(formats, key, value),
    usual: formatInputValue(formats, key, usualValue),
  });
}

export function describeAlert(
  { finding, isFollowUp }: Pick<AlertRecord, 'finding' | 'isFollowUp'>,
  t: TFunction,
  formats: Formats,
  lifeStage: LifeStage | undefined,
): AlertText {
  const isSleep = finding.rule === 'sleepLow';
  const wording = isSleep ? finding.departure.key : finding.rule;
  const guidance =
    isSleep && lifeStage === 'postpartum' ? 'postpartumSleep' : wording;
  const causes = t(`alerts.${guidance}.causes`);
  const isLuteal = 'isLuteal' in finding && finding.isLuteal;
  return {
    title: isFollowUp
      ? t(`alerts.followUp.${isSleep ? 'sleepTitle' : 'vitalsTitle'}`)
      : t(`alerts.${wording}.title`),
    figures: describeFigures(finding, t, formats),
    departures:
      finding.rule === 'multipleVitals'
        ? finding.departures.map(item => describeDeparture(item, t, formats))
        : [],
    causes: isLuteal ? `${t('alerts.lutealNote')} ${causes}` : causes,
    action: t(`alerts.${isFollowUp ? 'followUp' : guidance}.action`),
  };
}
