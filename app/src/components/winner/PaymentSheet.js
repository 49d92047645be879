import { isOverdue, paymentLabel } from '@aptcal/core';
import { useState } from 'react';
import { useAct } from '../../hooks/useAct';
import { useToday } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Note, SwitchRow } from '../common';
import { SavingSheet } from './ValueSheets';
import { useAmountField } from './useAmountField';
import { useDayField } from './useDayField';

const NEW_PAYMENT = { kind: 'added', day: null, amount: null, isByLoan: false };

/** Corrects a payment, or with none adds one. */
export function PaymentSheet({ complexId, payment = NEW_PAYMENT, isEdited, onClose }) {
  const words = useWords();
  const { t } = words;
  const act = useAct(complexId);
  const [showsError, setShowsError] = useState(false);
  const [dayField, day] = useDayField(t('winner.payment.day'), payment.day, { showsError });
  const [amountField, amount] = useAmountField(t('winner.payment.amount'), payment.amount, {
    showsError,
  });
  const [isByLoan, setByLoan] = useState(payment.isByLoan);
  const lacksDay = day === null && payment.kind === 'added';

  // Only what was changed is kept, so that the rest follows a correction to the announcement.
  const edit = Object.fromEntries(
    Object.entries({ day, amount, isByLoan }).filter(([name, value]) => value !== payment[name]),
  );
  // A slip in the year would leave the payment without alerts.
  const today = useToday();
  const isPast = Boolean(edit.day) && isOverdue({ ...payment, ...edit }, today);
  const [questionedDay, setQuestionedDay] = useState(null);
  const isQuestioned = isPast && questionedDay === day;
  const isReady = day !== undefined && amount !== undefined && !lacksDay;
  function refuse() {
    setShowsError(true);
    setQuestionedDay(day);
  }
  function takeBack() {
    act({ type: 'editPayment', id: payment.id, edit: null });
    onClose();
  }
  return (
    <SavingSheet
      title={paymentLabel(words, payment)}
      value={isReady && (!isPast || isQuestioned) ? edit : undefined}
      onRefused={refuse}
      onSave={() => act({ type: 'editPayment', id: payment.id, edit })}
      onClose={onClose}
    >
      {dayField}
      {showsError && lacksDay && (
        <Note role="alert" $color="danger">
          {t('winner.badDay')}
        </Note>
      )}
      {isQuestioned && (
        <Note role="alert" $color="danger">
          {t('winner.payment.pastDay')}
        </Note>
      )}
      {amountField}
      {payment.kind === 'interim' && (
        <SwitchRow
          label={t('winner.payment.byLoan')}
          hint={t('winner.payment.byLoanHint')}
          value={isByLoan}
          onChange={setByLoan}
        />
      )}
      {isEdited && (
        <ActionButton
          kind="quiet"
          label={t(payment.kind === 'added' ? 'winner.payment.remove' : 'winner.payment.reset')}
          onPress={takeBack}
        />
      )}
    </SavingSheet>
  );
}
