import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Row, Strong } from '../common';
import { splitName } from '../schedule/splitName';

const LONGEST_UNCUT = 12;
/** Below this width, in units of the text's scale, a cut would leave too little to read. */
const NARROWEST_CUT = 300;

const Ending = styled(Strong)({ flexShrink: 0 });

/** A name on one line, which gives way before the part that tells it apart. `isWhole` lets it wrap. */
export function StarName({ name, isWhole }) {
  const { width, fontScale } = useWindowDimensions();
  if (isWhole || name.length <= LONGEST_UNCUT || width / fontScale < NARROWEST_CUT) {
    return <Strong>{name}</Strong>;
  }
  const { start, ending } = splitName(name);
  return (
    <Row $gap="none">
      <Strong numberOfLines={1}>{start}</Strong>
      <Ending>{ending}</Ending>
    </Row>
  );
}
