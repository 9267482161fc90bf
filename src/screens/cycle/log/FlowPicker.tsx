import IconDropletFilled from '@tabler/icons-react-native/IconDropletFilled';
import IconDropletOff from '@tabler/icons-react-native/IconDropletOff';
import IconGrain from '@tabler/icons-react-native/IconGrain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconGlyph } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { isPeriodFlow } from '../../../domain/cycle/periods';
import { FLOWS, type Flow } from '../../../domain/cycle/types';
import { colors, radii, tones } from '../../../theme';

const FLOW_ICONS: Record<Flow, readonly IconGlyph[]> = {
  none: [IconDropletOff],
  spotting: [IconGrain],
  light: [IconDropletFilled],
  medium: [IconDropletFilled, IconDropletFilled],
  heavy: [IconDropletFilled, IconDropletFilled, IconDropletFilled],
};

interface FlowPickerProps {
  selectedFlow: Flow | undefined;
  onSelect: (flow: Flow) => void;
}

export function FlowPicker({
  selectedFlow,
  onSelect,
}: FlowPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      role="radiogroup"
      aria-label={t('cycle.log.flow')}
      gap={8}
      align="stretch"
      isWrapping
    >
      {FLOWS.map(flow => {
        const isSelected = flow === selectedFlow;
        const tone = flow === 'none' ? tones.primary : tones.menstruation;
        return (
          <Touchable
            key={flow}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(flow)}
            style={[
              styles.option,
              isPeriodFlow(flow) ? styles.third : styles.half,
              isSelected && {
                backgroundColor: tone.text,
                borderColor: tone.text,
              },
            ]}
          >
            <Row gap={0}>
              {FLOW_ICONS[flow].map((icon, index) => (
                <Icon
                  key={index}
                  icon={icon}
                  size={18}
                  color={isSelected ? colors.white : tone.mark}
                />
              ))}
            </Row>
            <AppText
              weight="medium"
              align="center"
              color={isSelected ? colors.white : colors.text}
            >
              {t(`cycle.flows.${flow}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 8,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.button,
  },
  half: { flexBasis: '45%', flexDirection: 'row', gap: 6 },
  third: { flexBasis: '28%', gap: 2 },
});
