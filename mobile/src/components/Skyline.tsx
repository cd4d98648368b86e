import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Heading } from './Heading';
import { isRtl } from '../i18n';
import { useTint } from '../theme/accent';
import { colors } from '../theme/colors';
import { space } from '../theme/metrics';
import { largestScale } from '../theme/typography';

const HEIGHT = 76;

/** The pyramids, a mosque and Cairo Tower at night, with a car on the road past them. */
const Drawing = (): ReactNode => {
  const { solid, text, fill, border } = useTint();
  return (
    <Svg width={190} height={HEIGHT} viewBox={`0 0 190 ${HEIGHT}`}>
      <Circle cx={112} cy={19} r={8} fill={text} />
      <Circle cx={116} cy={16} r={7} fill={fill} />
      <Path
        d="M58 16h.1M88 10h.1M140 12h.1M182 9h.1M96 30h.1"
        stroke={text}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M22 76l26-28 26 28zM40 76l40-46 40 46z" fill={border} opacity={0.6} />
      <Path d="M80 30l40 46H92z" fill={border} />
      <Path
        d="M118 76V62h4c0-9 6-11 10-17 4 6 10 8 10 17h5V44h-2v-3h2v-7l3-9 3 9v7h2v3h-2v32zM164 76l2-46-3-4v-6h5l2-14 2 14h5v6l-3 4 2 46zM179 76V56h11v20z"
        fill={border}
      />
      <Path d="M52 72v-6l7-1 6-7h14l7 7 8 2v5z" fill={solid} />
      <Path d="M62 65l4-5h5v5zM73 60h5l5 5H73z" fill={fill} />
      <Path d="M94 67l26-3v11l-26-5z" fill={text} opacity={0.25} />
      <Circle cx={62} cy={72} r={3.2} fill={colors.surface} stroke={text} />
      <Circle cx={85} cy={72} r={3.2} fill={colors.surface} stroke={text} />
    </Svg>
  );
};

export const Skyline = ({ headline }: { headline: string }): ReactNode => (
  <View style={[styles.sky, { backgroundColor: useTint().fill }]}>
    <View aria-hidden style={[styles.drawing, isRtl() && styles.mirrored]}>
      <Drawing />
    </View>
    <Heading maxFontSizeMultiplier={largestScale.tight} style={styles.headline}>
      {headline}
    </Heading>
  </View>
);

const styles = StyleSheet.create({
  sky: { minHeight: HEIGHT, justifyContent: 'center', paddingHorizontal: space.lg },
  drawing: { position: 'absolute', bottom: 0, end: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
  headline: { maxWidth: '55%' },
});
