import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import licences from '../../content/about/licences.json';
import type { Licence } from '../../content/about/types';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme';

export function LicencesScreen({
  navigation,
}: StackScreenProps<'Licences'>): ReactNode {
  const { t } = useTranslation();
  const { gutter, bottom } = useScreenPadding();
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);

  function renderLicence({ item }: { item: Licence }): ReactElement {
    return (
      <Touchable onPress={() => setOpenLicence(item)} style={styles.row}>
        <Column gap={0} isFlexible>
          <AppText weight="medium" color={colors.text}>
            {item.name}
          </AppText>
          <AppText variant="caption">{item.type}</AppText>
        </Column>
        <Icon icon={IconChevronRight} color={colors.hint} />
      </Touchable>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('settings.licences.title')}
          subtitle={t('settings.licences.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <FlatList
        data={licences}
        keyExtractor={licence => licence.name}
        renderItem={renderLicence}
        initialNumToRender={14}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: bottom,
        }}
      />
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <AppText variant="small">
            {openLicence.text ??
              t('settings.licences.noText', { type: openLicence.type })}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
});
