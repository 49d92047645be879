// A contract can have dozens of payments, so these are light parts.
import { formatWon, paymentDay, paymentLabel } from '@aptcal/core';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme/themedStyles';
import { LightButton, LightText, LightView } from '../common';
import { CheckBox } from './parts';

const useStyles = themedStyles(({ colors, type, space, touchTarget }) => {
  const bold = { flexShrink: 1, ...type.body, fontWeight: '700' };
  return {
    row: { flexDirection: 'row', alignItems: 'center' },
    opener: { flex: 1, minHeight: touchTarget, justifyContent: 'center' },
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.md,
    },
    wording: { flexShrink: 1 },
    strong: { ...bold, color: colors.strong },
    link: { ...bold, color: colors.link },
    danger: { ...bold, color: colors.danger },
    note: { ...type.note, color: colors.muted },
  };
});

/** A payment's name, day and amount. `color` is `strong`, `link` or `danger`. */
export function PaymentFacts({ payment, color = 'strong', isLate, signingDays }) {
  const words = useWords();
  const styles = useStyles();
  const { percent, amount, isByLoan } = payment;
  const notes = [
    paymentDay(words, payment),
    payment.isOnSigning && signingDays,
    isByLoan && words.t('winner.payment.byLoan'),
    isLate && words.t('winner.payment.overdue'),
  ];
  return (
    <LightView style={styles.facts}>
      <LightView style={styles.wording}>
        <LightText style={styles[color]}>
          {paymentLabel(words, payment) + (percent === null ? '' : ` · ${percent}%`)}
        </LightText>
        <LightText style={styles.note}>{notes.filter(Boolean).join(' · ')}</LightText>
      </LightView>
      {amount !== null && <LightText style={styles[color]}>{formatWon(amount)}</LightText>}
    </LightView>
  );
}

const showsTheSame = ({ payment, ...rest }, { payment: next, ...nextRest }) =>
  shallowEqual(payment, next) && shallowEqual(rest, nextRest);

export const PaymentRow = memo(function PaymentRow({ complexId, payment, isNext, isLate, onEdit }) {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const act = useAct(complexId);
  return (
    <LightView testID="payment" style={styles.row}>
      <LightButton
        accessibilityHint={t('winner.payment.change')}
        style={styles.opener}
        onPress={() => onEdit(payment.id)}
      >
        <PaymentFacts
          payment={payment}
          isLate={isLate}
          color={isLate ? 'danger' : isNext ? 'link' : 'strong'}
        />
      </LightButton>
      <CheckBox
        label={t('winner.payment.paid', { name: paymentLabel(words, payment) })}
        isOn={payment.isPaid}
        onChange={(isPaid) => act({ type: 'editPayment', id: payment.id, edit: { isPaid } })}
      />
    </LightView>
  );
}, showsTheSame);
