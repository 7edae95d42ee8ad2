import type { RecallNotice } from '@iol/contract';
import { describeTally, hasUnitsToPull, needsBanner, recallWords } from '@iol/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRead, useToday } from '../../api';
import { useLanguage } from '../../i18n';
import { Fill, radius, space, Text, Touchable, useAppNavigation, useColours, useIsCramped } from '../../ui';

export function RecallBanner({ notice: { id, reference, tally } }: { notice: RecallNotice }): ReactNode {
  const language = useLanguage();
  const colours = useColours();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const facts = describeTally(tally, language);
  const tone = hasUnitsToPull(tally) ? 'red' : 'amber';
  return (
    <Touchable
      onPress={() => navigation.navigate('Recall', { id })}
      style={[styles.banner, { backgroundColor: colours[`${tone}Soft`], borderColor: colours[tone] }]}
    >
      {!isCramped && <ShieldAlert size={24} color={colours[tone]} />}
      <Fill>
        <Text variant="strong" colour={tone}>
          {recallWords[language].named(reference)}
        </Text>
        <Text variant="caption" colour="ink">
          {(isCramped ? facts.slice(0, 1) : facts).join(' · ')}
        </Text>
      </Fill>
      <ChevronRight size={20} color={colours[tone]} />
    </Touchable>
  );
}

export function RecallBanners(): ReactNode {
  const today = useToday();
  const notices = useRead('listRecallNotices', {}).data?.items ?? [];
  return notices.map((notice) => needsBanner(notice, today) && <RecallBanner key={notice.id} notice={notice} />);
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
