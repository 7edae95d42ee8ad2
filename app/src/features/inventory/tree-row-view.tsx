import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n';
import { Badge, Loaded, space, Spinner, TARGET, Text, Touchable, useColours } from '../../ui';
import { EntryRow } from './entry-row';
import { MarkedLine, useMarkBadges } from './marks';
import { strings } from './strings';
import type { TreeRow } from './tree-rows';

const DIOPTRE_DEPTH = 3;

function NodeRow({
  node,
  depth,
  isOpen,
  onPress,
}: Extract<TreeRow, { type: 'node' }> & { onPress(): void }): ReactNode {
  const t = useStrings(strings);
  const { muted } = useColours();
  const { label, counts } = node;
  const Chevron = isOpen ? ChevronDown : ChevronRight;
  // The rows under an open node show its marks themselves.
  const marks = useMarkBadges(isOpen ? {} : counts);

  return (
    <Touchable
      aria-expanded={isOpen}
      aria-label={[label, ...marks.map((mark) => mark.label), t.usable(counts.count)].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Chevron size={18} color={muted} />
      <MarkedLine
        badges={marks.map((mark) => (
          <Badge key={mark.label} {...mark} />
        ))}
      >
        <Text variant={depth === DIOPTRE_DEPTH ? 'body' : 'strong'}>{label}</Text>
      </MarkedLine>
      <Text variant="strong">{counts.count}</Text>
    </Touchable>
  );
}

interface Props {
  row: TreeRow;
  onToggle(key: string, isOpen: boolean): void;
  onOpen(unitId: string): void;
}

export function TreeRowView({ row, onToggle, onOpen }: Props): ReactNode {
  const t = useStrings(strings);
  const continuedBy = row.type === 'entry' ? row.continuedBy : undefined;
  useEffect(() => {
    if (!continuedBy?.failure) continuedBy?.loadMore();
  }, [continuedBy]);

  const isNotSaved = row.type === 'unloaded' && row.read?.failure?.code === 'offline';
  const isWaiting = row.type === 'unloaded' && !isNotSaved;
  // A row with no chevron lines up with its parent's text.
  const paddingLeft = row.depth * space.m + (row.type === 'node' ? 0 : space.s + space.hair);
  return (
    <View style={!isWaiting && { paddingLeft }}>
      {row.type === 'node' && <NodeRow {...row} onPress={() => onToggle(row.node.key, !row.isOpen)} />}
      {row.type === 'entry' && <EntryRow entry={row.entry} onOpen={onOpen} />}
      {isWaiting && (row.read ? <Loaded read={{ ...row.read, data: undefined }}>{() => null}</Loaded> : <Spinner />)}
      {(row.type === 'empty' || isNotSaved) && (
        <View style={[styles.row, styles.leaf]}>
          <Text variant="caption">{isNotSaved ? t.notSaved : t.empty}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.l,
    paddingVertical: space.s,
  },
  leaf: { paddingLeft: space.l },
});
