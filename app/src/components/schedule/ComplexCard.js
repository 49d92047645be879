import { useIsChosen } from '../../hooks/useOpenComplex';
import { pageColumn } from '../../theme/pageColumn';
import { themedStyles } from '../../theme/themedStyles';
import { LightButton, LightText, LightView } from '../common';
import { StarButton } from '../complex/StarButton';

const useStyles = themedStyles(
  ({ colors, type, space, gutter, radius, touchTarget, pageWidth }) => {
    const card = {
      paddingHorizontal: gutter,
      paddingVertical: space.xl,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    };
    return {
      row: {
        ...pageColumn({ pageWidth, gutter }),
        paddingBottom: space.md,
      },
      card,
      chosenCard: { ...card, borderColor: colors.primary, backgroundColor: colors.chosen },
      title: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.sm,
        rowGap: space.hair,
        marginRight: touchTarget - gutter,
        marginBottom: space.hair,
      },
      name: { flexShrink: 1, ...type.strong, color: colors.strong },
      star: { position: 'absolute', top: 1, right: gutter + 2 },
    };
  },
);

/** A list's card that opens a complex. Its name is never cut, and `marks` follow it. */
export function ComplexCard({ testID, complex, marks, onOpen, children }) {
  const styles = useStyles();
  const isChosen = useIsChosen(complex.id);
  return (
    <LightView testID={testID} style={styles.row}>
      <LightButton
        aria-current={isChosen || undefined}
        style={isChosen ? styles.chosenCard : styles.card}
        onPress={() => onOpen(complex.id)}
      >
        <LightView style={styles.title}>
          <LightText style={styles.name}>{complex.name}</LightText>
          {marks}
        </LightView>
        {children}
      </LightButton>
      <StarButton complex={complex} style={styles.star} />
    </LightView>
  );
}
