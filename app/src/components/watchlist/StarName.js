import { useWindowDimensions } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { LightText, LightView } from '../common';
import { splitName } from '../schedule/splitName';

const LONGEST_UNCUT = 12;
/** Below this width, in units of the text's scale, a cut would leave too little to read. */
const NARROWEST_CUT = 300;

const useStyles = themedStyles(({ colors, type }) => {
  const name = { ...type.strong, color: colors.strong };
  return {
    line: { flexDirection: 'row', alignItems: 'center' },
    name: { ...name, flexShrink: 1 },
    ending: { ...name, flexShrink: 0 },
  };
});

/** A name on one line, which gives way before the part that tells it apart. `isWhole` lets it wrap. */
export function StarName({ name, isWhole }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  if (isWhole || name.length <= LONGEST_UNCUT || width / fontScale < NARROWEST_CUT) {
    return <LightText style={styles.name}>{name}</LightText>;
  }
  const { start, ending } = splitName(name);
  return (
    <LightView style={styles.line}>
      <LightText numberOfLines={1} style={styles.name}>
        {start}
      </LightText>
      <LightText style={styles.ending}>{ending}</LightText>
    </LightView>
  );
}
