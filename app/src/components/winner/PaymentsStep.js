import { isOverdue, isSigningDay, kstDay, paymentDay, resaleBanEnd } from '@aptcal/core';
import { useState } from 'react';
import { useAct } from '../../hooks/useAct';
import { useCalendarFile } from '../../hooks/useCalendarFile';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Callout, Note } from '../common';
import { OwnHome } from './DownPaymentStep';
import { NumberedStep } from './NumberedStep';
import { offerKey } from './offerKey';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';
import { DaySheet } from './ValueSheets';
import { FramedRow } from './parts';

function ResaleBan({ timeline, terms }) {
  const { t, format } = useWords();
  const end = resaleBanEnd(timeline, terms);
  if (!end) return null;
  const key = terms.resaleBan.untilRegistration ? 'resaleEndsOrRegistered' : 'resaleEnds';
  return <Body>{t(`winner.payments.${key}`, { day: format.dayWithYear(end) })}</Body>;
}

/** A lost phone would lose years of dates. */
export function CalendarOffer({ timeline }) {
  const { t } = useWords();
  const addToCalendar = useCalendarFile();
  return (
    <Callout
      testID="calendar-offer"
      icon="calendar-outline"
      text={t('winner.payments.calendarOffer')}
    >
      <ActionButton
        kind="outlined"
        label={t('winner.payments.addToCalendar')}
        onPress={() => addToCalendar(timeline)}
      />
    </Callout>
  );
}

function SignedPayments({ payments, timeline, terms, progress, turn, now }) {
  const { t, format } = useWords();
  const { complex } = timeline;
  const act = useAct(complex.id);
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);
  const countsFromSigning = payments.some(({ daysAfterSigning }) => daysAfterSigning !== null);
  const edited = payments.find(({ id }) => id === editing);
  return (
    <>
      {payments.map((payment) => (
        <PaymentRow
          key={payment.id}
          complexId={complex.id}
          payment={payment}
          isNext={turn?.segment.payment?.id === payment.id}
          isLate={isOverdue(payment, kstDay(now))}
          onEdit={setEditing}
        />
      ))}
      <Note>{t(payments.length ? 'winner.payments.help' : 'winner.payments.none')}</Note>
      <ActionButton
        kind="quiet"
        icon="add"
        label={t('winner.payment.add')}
        onPress={() => setEditing('new')}
      />
      {countsFromSigning && (
        <FramedRow
          label={t('winner.payments.signedOn')}
          action={progress.signedOn ? format.dayWithYear(progress.signedOn) : t('winner.enter')}
          onPress={() => setEditing('signedOn')}
        />
      )}
      <OwnHome complex={complex} terms={terms} progress={progress} />
      <ResaleBan timeline={timeline} terms={terms} />
      {(edited || editing === 'new') && (
        <PaymentSheet
          complexId={complex.id}
          payment={edited}
          isEdited={editing in progress.paymentEdits}
          onClose={close}
        />
      )}
      {editing === 'signedOn' && (
        <DaySheet
          title={t('winner.payments.signedOn')}
          help={t('winner.payments.signedOnHelp')}
          initial={progress.signedOn}
          findProblem={(day) =>
            !isSigningDay(timeline, day, kstDay(now)) && t('winner.payments.badSignedOn')
          }
          onSave={(signedOn) => act({ type: 'note', fields: { signedOn } })}
          onClose={close}
        />
      )}
    </>
  );
}

export function PaymentsStep({ number, part, ...rest }) {
  const words = useWords();
  const { t } = words;
  const { payments } = part;
  const first = payments.find(({ day }) => day >= kstDay(rest.now));
  const hasSigned = rest.progress.status === 'signed';
  return (
    <NumberedStep
      number={number}
      part={part}
      title={t(offerKey('winner.payments.title', rest.timeline.complex))}
      when={!hasSigned && first && t('winner.payments.from', { day: paymentDay(words, first) })}
    >
      {hasSigned ? (
        <SignedPayments payments={payments} {...rest} />
      ) : (
        <Note>
          {t(first ? 'winner.payments.afterSigning' : 'winner.payments.afterSigningUndated')}
        </Note>
      )}
    </NumberedStep>
  );
}
