import type { VerdictColour } from '@iol/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Fill } from './layout';
import { Bar, Text } from './text';
import { space, themed, useColours } from './theme';
import { useAnnouncement } from './use-announcement';

const icons = { green: CircleCheck, amber: TriangleAlert, red: OctagonX };

/** Colour, icon and words together, so that no one of them carries the verdict alone. It must be read with no scrolling. */
export function VerdictCard({
  colour,
  headlines,
  children,
}: {
  colour: VerdictColour;
  headlines: string[];
  children?: ReactNode;
}): ReactNode {
  const colours = useColours();
  const Symbol = icons[colour];
  useAnnouncement(headlines.join('. '));
  return (
    <Bar>
      <Card flush>
        <View role="alert" style={[useStyles().band, { backgroundColor: colours[colour] }]}>
          <Symbol size={26} color={colours.onFill} />
          <Fill>
            {headlines.map((headline, index) => (
              <Text key={headline} variant={index === 0 ? 'heading' : 'strong'} colour="onFill">
                {headline}
              </Text>
            ))}
          </Fill>
        </View>
        {children}
      </Card>
    </Bar>
  );
}

export function VerdictPart({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().part}>{children}</View>;
}

const useStyles = themed((colours) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  part: { paddingHorizontal: space.l, paddingVertical: space.m, borderTopWidth: 1, borderTopColor: colours.line },
}));
