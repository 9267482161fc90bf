import type { TFunction } from 'i18next';
import type {
  AlertRecord,
  CombinedVitalKey,
  Departure,
} from '../../domain/alerts/types';
import type { Formats } from '../../i18n/formats';

export interface DepartureText {
  name: string;
  value: string;
  usual: string;
  isRaised: boolean;
}

export interface AlertText {
  title: string;
  /** Her figure and her usual one, or the lead-in to `departures`. */
  figures: string;
  departures: DepartureText[];
  causes: string;
  action: string;
}

type Finding = AlertRecord['finding'];

function describeDeparture(
  { key, value, usualValue }: Departure<CombinedVitalKey>,
  t: TFunction,
  { formatNumber }: Formats,
): DepartureText {
  const formatValue = (number: number): string =>
    key === 'skinTemp'
      ? t('alerts.multipleVitals.celsius', { value: formatNumber(number, 1) })
      : formatNumber(number, key === 'respRate' ? 1 : 0);
  return {
    name: t(`alerts.multipleVitals.names.${key}`),
    value: formatValue(value),
    usual: t('alerts.multipleVitals.usual', { usual: formatValue(usualValue) }),
    isRaised: value > usualValue,
  };
}

function describeFigures(
  finding: Finding,
  t: TFunction,
  { formatNumber, formatDuration }: Formats,
): string {
  if (finding.rule === 'multipleVitals') {
    return t('alerts.multipleVitals.figures');
  }
  if (finding.rule === 'spo2Low') {
    const value = formatNumber(Math.floor(finding.value));
    const minutes = formatNumber(finding.durationMin);
    return finding.usualValue === null
      ? t('alerts.spo2Low.figuresWithoutUsual', { value, minutes })
      : t('alerts.spo2Low.figures', {
          value,
          minutes,
          usual: formatNumber(finding.usualValue),
        });
  }
  const { key, value, usualValue } = finding.departure;
  const formatValue = {
    rhr: formatNumber,
    sleepMin: (minutes: number) => formatDuration(Math.round(minutes / 5) * 5),
    sleepEfficiency: (fraction: number) => formatNumber(fraction * 100),
  }[key];
  return t(`alerts.${key === 'rhr' ? 'rhrHigh' : key}.figures`, {
    value: formatValue(value),
    usual: formatValue(usualValue),
  });
}

export function describeAlert(
  { finding, isFollowUp }: Pick<AlertRecord, 'finding' | 'isFollowUp'>,
  t: TFunction,
  formats: Formats,
): AlertText {
  const isSleep = finding.rule === 'sleepLow';
  const wording = isSleep ? finding.departure.key : finding.rule;
  const causes = t(`alerts.${wording}.causes`);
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
    action: t(`alerts.${isFollowUp ? 'followUp' : wording}.action`),
  };
}
