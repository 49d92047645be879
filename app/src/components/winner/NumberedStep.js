import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Column, Icon, Note, Row, Strong } from '../common';

const Disc = styled.View(({ theme: { colors, radius }, $isDone, $isCurrent }) => ({
  width: 26,
  height: 26,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
  backgroundColor: $isDone || $isCurrent ? colors.primaryFill : colors.border,
}));
const Head = styled(Row).attrs({ $gap: 'lg' })(({ theme }) => ({ minHeight: theme.touchTarget }));

/** One part of a winner's or a reserve's path. `action` stands at the end of its title. */
export function NumberedStep({
  number,
  part: { name, isDone, isCurrent },
  title,
  when,
  action,
  children,
}) {
  const { t } = useWords();
  return (
    <Column testID={`step-${name}`} $gap="sm" aria-current={isCurrent ? 'step' : undefined}>
      <Head>
        <Disc
          role="img"
          aria-label={isDone ? t('winner.done') : String(number)}
          $isDone={isDone}
          $isCurrent={isCurrent}
        >
          {isDone ? (
            <Icon name="checkmark" size={16} color="onFill" />
          ) : (
            <Note $bold $color={isCurrent ? 'onFill' : 'strong'} maxFontSizeMultiplier={1.2}>
              {number}
            </Note>
          )}
        </Disc>
        <Column $grow $gap="none">
          <Strong role="heading" aria-level={2}>
            {title}
          </Strong>
          {when ? <Note>{when}</Note> : null}
        </Column>
        {action}
      </Head>
      {children}
    </Column>
  );
}
