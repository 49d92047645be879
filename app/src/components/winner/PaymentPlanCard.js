import {
  contractDue,
  findShortfall,
  formatWon,
  listPayments,
  paymentDay,
  paymentLabel,
  paymentTerms,
  shortTypeName,
  typePrice,
} from '@aptcal/core';
import { Fragment, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useNow } from '../../hooks/useNow';
import { useProgress } from '../../hooks/useProgress';
import { useTerms } from '../../hooks/useTerms';
import { useWords } from '../../hooks/useWords';
import { cashChanged, selectCash } from '../../store/preferences';
import { ActionButton, Body, Callout, Card, Heading, Note } from '../common';
import { AmountSheet, PercentsSheet } from './ValueSheets';
import { PaymentFacts } from './PaymentRow';
import { FramedRow, PriceBasis } from './parts';

function Shortfall({ shortfall: { payment, shortBy } }) {
  const words = useWords();
  const values = {
    when: paymentDay(words, payment),
    name: paymentLabel(words, payment),
    amount: formatWon(shortBy),
  };
  return (
    <Callout
      testID="shortfall"
      tone="warning"
      title={words.t(payment.day ? 'winner.plan.shortFrom' : 'winner.plan.shortThen', values)}
    />
  );
}

/** "Can I pay?": the chosen type's payments, against the cash that the user has. */
export function PaymentPlanCard({ timeline, unitType }) {
  const { t, format } = useWords();
  const contract = contractDue(timeline, useNow());
  const { complex } = timeline;
  const dispatch = useDispatch();
  const act = useAct(complex.id);
  const terms = useTerms(complex.id);
  const { percents, signedOn } = useProgress(complex.id);
  const cash = useSelector(selectCash);
  const [editing, setEditing] = useState(null);
  const price = typePrice(unitType);
  if (price === null) return null;

  // The plan for any type, so without the corrections that a winner made for their own.
  const progress = { percents, signedOn };
  const plan = paymentTerms(terms, progress);
  const payments = listPayments(timeline, { terms, progress }, price);
  const shortfall = plan && cash !== null && findShortfall(payments, cash);
  const close = () => setEditing(null);
  const loan = plan?.interimPercent > 0 && `winner.plan.loan.${plan.hasInterimLoan ?? 'unknown'}`;
  return (
    <Card testID="payment-plan">
      <Heading>{t('winner.plan.title', { type: shortTypeName(unitType) })}</Heading>
      {plan ? (
        <FramedRow
          label={t('winner.plan.cashRow')}
          action={cash === null ? t('winner.enter') : formatWon(cash)}
          onPress={() => setEditing('cash')}
        />
      ) : (
        <Body>{t('winner.plan.notRead')}</Body>
      )}
      {payments.map((payment) => (
        <Fragment key={payment.id}>
          <PaymentFacts
            payment={payment}
            signingDays={contract && format.dayRange(contract.firstDay, contract.lastDay)}
            color={shortfall?.payment === payment ? 'danger' : 'strong'}
          />
          {shortfall?.payment === payment && <Shortfall shortfall={shortfall} />}
        </Fragment>
      ))}
      {shortfall === null && plan && <Callout tone="success" title={t('winner.plan.enough')} />}
      {plan && <Note>{[t('winner.plan.leftOut'), loan && t(loan)].filter(Boolean).join(' ')}</Note>}
      {plan && <PriceBasis complex={complex} page={plan.page} />}
      {!terms?.payments && (
        <ActionButton
          kind="outlined"
          label={t(percents ? 'winner.plan.changePercents' : 'winner.plan.enterPercents')}
          onPress={() => setEditing('percents')}
        />
      )}
      {editing === 'cash' && (
        <AmountSheet
          title={t('winner.plan.cash')}
          help={t('winner.plan.cashHelp')}
          initial={cash}
          onSave={(won) => dispatch(cashChanged(won))}
          onClose={close}
        />
      )}
      {editing === 'percents' && (
        <PercentsSheet
          initial={percents}
          onSave={(typed) => act({ type: 'note', fields: { percents: typed } })}
          onClose={close}
        />
      )}
    </Card>
  );
}
