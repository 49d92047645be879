import { LightView } from './Light';
import { MeasuredView } from './ListParts';

/** The web's release draws FlashList's own views with this. See scripts/web/narrowImports.js. */
export const ListFrame = ({ collapsable, ...props }) =>
  props.onLayout ? <MeasuredView {...props} /> : <LightView {...props} />;
