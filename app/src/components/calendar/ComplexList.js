import { List } from '../common';
import { MayFitFooter } from '../profile/MayFitFooter';

export function ComplexList({ header, empty, ...props }) {
  return (
    <List
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={MayFitFooter}
      {...props}
    />
  );
}
