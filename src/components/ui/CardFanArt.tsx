import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { ART_COLORS } from '@/theme';

import { Icon, type IconName } from './Icon';

export type ArtTone = keyof typeof ART_COLORS.gradients;

const VIEW_BOX_WIDTH = 300;
const VIEW_BOX_HEIGHT = 220;
const CENTER_ICON_SIZE = 56;

interface CardFanArtProps {
  icon: IconName;
  tone?: ArtTone;
  hasCheckmark?: boolean;
  width?: number;
}

/** Drawn around the origin, which the parent group moves. */
function PhotoCard({ fill }: { fill: string }): ReactNode {
  return (
    <>
      <Rect
        x={-67}
        y={-84}
        width={134}
        height={172}
        rx={21}
        fill={ART_COLORS.shadow}
        opacity={0.05}
      />
      <Rect x={-65} y={-84} width={130} height={168} rx={19} fill={ART_COLORS.frame} />
      <Rect x={-60} y={-79} width={120} height={158} rx={14} fill={fill} />
    </>
  );
}

function LandscapeCard({ fill, motif }: { fill: string; motif: string }): ReactNode {
  return (
    <>
      <PhotoCard fill={fill} />
      <Circle cx={-27} cy={-38} r={13} fill={motif} />
      <Path
        d="M-60 38 -36 10Q-30 4-24 10L4 40 60 24V65Q60 79 46 79H-46Q-60 79-60 65Z"
        fill={motif}
        opacity={0.55}
      />
    </>
  );
}

/** Three fanned photo cards, with `icon` on the front one. */
export function CardFanArt({
  icon,
  tone = 'accent',
  hasCheckmark = false,
  width = VIEW_BOX_WIDTH,
}: CardFanArtProps): ReactNode {
  const gradientId = useId();
  const shadowId = useId();
  const scale = width / VIEW_BOX_WIDTH;
  const height = VIEW_BOX_HEIGHT * scale;
  const [startColor, endColor] = ART_COLORS.gradients[tone];

  return (
    <View aria-hidden style={styles.art}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
          <RadialGradient id={shadowId}>
            <Stop offset={0} stopColor={ART_COLORS.shadow} stopOpacity={0.22} />
            <Stop offset={1} stopColor={ART_COLORS.shadow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={150} cy={188} rx={148} ry={32} fill={`url(#${shadowId})`} />
        <G transform="translate(82 122) rotate(-12) scale(0.93)">
          <LandscapeCard {...ART_COLORS.leftCard} />
        </G>
        <G transform="translate(218 122) rotate(12) scale(-0.93 0.93)">
          <LandscapeCard {...ART_COLORS.rightCard} />
        </G>
        <G transform="translate(150 110)">
          <PhotoCard fill={`url(#${gradientId})`} />
        </G>
        {hasCheckmark && (
          <G transform="translate(207 34)">
            <Circle r={20} fill={ART_COLORS.checkmark.fill} />
            <Path
              d="M-8 1-2.5 6.5 8-6"
              fill="none"
              stroke={ART_COLORS.checkmark.stroke}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.iconLayer]}>
        <Icon name={icon} size={CENTER_ICON_SIZE * scale} color="onDarkOverlay" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignSelf: 'center' },
  iconLayer: { alignItems: 'center', justifyContent: 'center' },
});
