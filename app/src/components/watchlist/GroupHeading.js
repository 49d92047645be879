import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Icon, Note, PageColumn, Touchable } from '../common';

const Fold = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.xs,
}));

/** A group's name. With `onToggle`, pressing it folds the group. */
export function GroupHeading({ group, count, isOpen, onToggle }) {
  const name = useWords().t(`watchlist.group.${group}`, { count });
  if (onToggle) {
    return (
      <PageColumn $above="xs" $below="none">
        <Fold aria-expanded={isOpen} onPress={onToggle}>
          <Note $bold>{name}</Note>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} />
        </Fold>
      </PageColumn>
    );
  }
  return (
    <PageColumn $above="lg" $below="xs">
      <Note $bold role="heading" aria-level={2}>
        {name}
      </Note>
    </PageColumn>
  );
}
