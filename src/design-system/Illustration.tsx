import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { tones, type Colors, type Tone } from './colors';
import { icons, type IconName } from './icons';
import { useTheme } from './theme';

const WIDTH = 176;
const HEIGHT = 144;

interface SubjectProps {
  colors: Colors;
  ink: string;
}

function Slip({ colors, ink }: SubjectProps): ReactElement {
  return (
    <G transform="translate(8.8 11) scale(0.9)">
      <Path
        d="M62 14h52a6 6 0 0 1 6 6v66l-8-6-8 6-8-6-8 6-8-6-8 6-8-6-8 6V20a6 6 0 0 1 6-6z"
        fill={colors.raised}
        stroke={ink}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M68 30h24M96 64h12" stroke={ink} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M68 43h40M68 53h30M68 64h14"
        stroke={colors.border}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.55}
      />
      {[94, 110].map((y, index) => (
        <G key={y} fill={ink} opacity={index === 0 ? 0.85 : 0.3}>
          <Rect x={56} y={y} width={17} height={11} rx={3.5} />
          <Rect x={77} y={y} width={43} height={11} rx={3.5} />
        </G>
      ))}
    </G>
  );
}

function Chart({ colors, ink }: SubjectProps): ReactElement {
  return (
    <G>
      <Rect
        x={38}
        y={28}
        width={100}
        height={84}
        rx={10}
        fill={colors.raised}
        stroke={ink}
        strokeWidth={2}
      />
      <Path d="M52 44h26" stroke={ink} strokeWidth={4} strokeLinecap="round" />
      {[18, 32, 24, 44].map((height, index) => (
        <Rect
          key={height}
          x={51 + index * 20}
          y={99 - height}
          width={14}
          height={height}
          rx={4}
          fill={ink}
          opacity={index === 3 ? 0.85 : 0.3}
        />
      ))}
    </G>
  );
}

function Sheet({ colors, ink }: SubjectProps): ReactElement {
  return (
    <G>
      <Rect
        x={36}
        y={28}
        width={104}
        height={84}
        rx={10}
        fill={colors.raised}
        stroke={ink}
        strokeWidth={2}
      />
      {[41, 57, 73, 89].map((y, index) => (
        <G key={y} fill={ink} opacity={index === 0 ? 0.85 : 0.3}>
          <Rect x={47} y={y} width={17} height={11} rx={3.5} />
          <Rect x={68} y={y} width={36} height={11} rx={3.5} />
          <Rect x={108} y={y} width={21} height={11} rx={3.5} />
        </G>
      ))}
    </G>
  );
}

interface IllustrationSpec {
  Subject: (props: SubjectProps) => ReactElement;
  tone: Tone;
  badge: IconName;
}

const illustrations = {
  captures: { Subject: Slip, tone: 'success', badge: 'plus' },
  search: { Subject: Slip, tone: 'neutral', badge: 'search' },
  camera: { Subject: Slip, tone: 'neutral', badge: 'camera' },
  error: { Subject: Slip, tone: 'warning', badge: 'triangle-alert' },
  spending: { Subject: Chart, tone: 'success', badge: 'wallet' },
  download: { Subject: Sheet, tone: 'success', badge: 'download' },
  done: { Subject: Sheet, tone: 'success', badge: 'check' },
  offline: { Subject: Sheet, tone: 'neutral', badge: 'cloud-off' },
  deletion: { Subject: Sheet, tone: 'error', badge: 'trash' },
} satisfies Record<string, IllustrationSpec>;

export type IllustrationName = keyof typeof illustrations;

/** A picture for an empty, finished or failed state, drawn from the parts of the mark. */
export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const { Subject, tone, badge } = illustrations[name];
  const ink = colors[tones[tone].ink];
  const BadgeGlyph = icons[badge];
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={88} cy={72} r={68} fill={colors[tones[tone].tint]} />
        <Subject colors={colors} ink={ink} />
        <Circle cx={132} cy={36} r={20} fill={ink} stroke={colors.page} strokeWidth={4} />
      </Svg>
      <View style={{ position: 'absolute', left: 122, top: 26 }}>
        <BadgeGlyph size={20} color={colors.onAccent} strokeWidth={2.25} />
      </View>
    </View>
  );
}
