import { FlashList } from '@shopify/flash-list';
import { MayFitFooter } from '../profile/MayFitFooter';

// The list is rewritten whole when the day or month changes, so there is no position to keep.
const NO_ANCHOR = { disabled: true };

export function ComplexList({ header, empty, ...props }) {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_ANCHOR}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={MayFitFooter}
      {...props}
    />
  );
}
