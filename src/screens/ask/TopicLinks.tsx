import IconArrowUpRight from '@tabler/icons-react-native/IconArrowUpRight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { findKnowledgeEntry } from '../../content/knowledge';
import { useLanguage } from '../../hooks/useLanguage';
import { colors, radii } from '../../theme';

interface TopicLinksProps {
  entryIds: readonly string[];
  onAsk: (question: string) => void;
}

/** Each link asks its entry's title, which always matches that entry. */
export function TopicLinks({ entryIds, onAsk }: TopicLinksProps): ReactNode {
  const language = useLanguage();
  return entryIds
    .flatMap(entryId => findKnowledgeEntry(entryId)?.title[language] ?? [])
    .map(title => (
      <Touchable key={title} onPress={() => onAsk(title)} style={styles.link}>
        <AppText weight="medium" color={colors.primary}>
          {title}
        </AppText>
        <Icon icon={IconArrowUpRight} size={18} />
      </Touchable>
    ));
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint5,
  },
});
