import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type ColorName } from '@/design-system';

/** The width of a bold tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

interface HeroAmountProps {
  text: string;
  color?: ColorName;
  maxSize?: number;
}

/** A large figure that shrinks to fit one line. */
export function HeroAmount({ text, color, maxSize = 72 }: HeroAmountProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.min(maxSize, width / (text.length * DIGIT_WIDTH_RATIO));
  return (
    // A hidden tab reports a width of 0, which must not collapse the figure.
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}>
      <Text
        variant="hero"
        color={color}
        numberOfLines={1}
        style={{ fontSize, lineHeight: maxSize * 1.12, letterSpacing: fontSize * -0.01 }}
      >
        {text}
      </Text>
    </View>
  );
}
