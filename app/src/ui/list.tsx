import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, IconTile } from './card';
import { Fill, Row } from './layout';
import { Text } from './text';
import { space, useColours, type Icon } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-room';

/** A card of rows with a line between each two. */
export function ListCard({ heading, children }: { heading?: string; children: ReactNode }): ReactNode {
  const { brandCard } = useColours();
  return (
    <Card flush>
      {heading ? (
        <View style={[styles.heading, { backgroundColor: brandCard }]}>
          <Text variant="label" colour="onBrandCard">
            {heading}
          </Text>
        </View>
      ) : null}
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** Says that a tap leads on. */
export function Chevron(): ReactNode {
  return <ChevronRight size={20} color={useColours().muted} />;
}

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** By default a chevron, when the row can be tapped. */
  trailing?: ReactNode;
  /** In place of the chevron, says what a tap does. */
  actionIcon?: Icon;
  onPress?(): unknown;
}

export function ListRow({ title, subtitle, icon, trailing, actionIcon: Action, onPress }: RowProps): ReactNode {
  const { brand } = useColours();
  const cue = Action ? <Action size={24} color={brand} /> : <Chevron />;
  // Large text needs the row's whole width.
  const isStacked = useHasLargeText();
  const content = (
    <>
      {icon && !isStacked && <IconTile icon={icon} />}
      <Fill minWidth={96}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {isStacked && trailing ? <Row wrap>{trailing}</Row> : null}
      </Fill>
      {trailing ? !isStacked && trailing : onPress && cue}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A value under its label. With no value, nothing is drawn. */
export function Detail({ label, value }: { label: string; value: string | null | undefined }): ReactNode {
  if (!value) return null;
  return (
    <View style={styles.detail}>
      <Text variant="caption">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.l, paddingVertical: space.m },
  detail: { maxWidth: '100%' },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
});
