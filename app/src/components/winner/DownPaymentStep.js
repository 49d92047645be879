import { formatWon, paymentTerms, shortTypeName, typePrice } from '@aptcal/core';
import { useState } from 'react';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { Body, Chip, ChipRow } from '../common';
import { NumberedStep } from './NumberedStep';
import { offerKey } from './offerKey';
import { AmountSheet, PercentsSheet } from './ValueSheets';
import { CheckBox, FramedRow, PriceBasis } from './parts';

/** The winner's unit type and real price, from which every amount follows. */
export function OwnHome({ complex, terms, progress }) {
  const { t } = useWords();
  const act = useAct(complex.id);
  const [editing, setEditing] = useState(null);
  const note = (fields) => act({ type: 'note', fields });
  const close = () => setEditing(null);
  const types = terms?.unitTypes.filter((type) => typePrice(type) !== null) ?? [];
  const chosen = types.find(({ name }) => name === progress.unitType);
  const isChoosing = editing === 'type' || (!chosen && progress.price === null);

  function choose({ name }) {
    note({ unitType: name });
    close();
  }
  return (
    <>
      {types.length > 0 && isChoosing && (
        <>
          <Body>{t('winner.home.whichType')}</Body>
          <ChipRow role="radiogroup" aria-label={t('winner.home.type')}>
            {types.map((type) => (
              <Chip
                key={type.name}
                role="radio"
                label={shortTypeName(type)}
                selected={type === chosen}
                onPress={() => choose(type)}
              />
            ))}
          </ChipRow>
        </>
      )}
      {chosen && !isChoosing && (
        <FramedRow
          label={t('winner.home.type')}
          action={shortTypeName(chosen)}
          onPress={() => setEditing('type')}
        />
      )}
      <FramedRow
        label={t(offerKey('winner.home.price', complex))}
        action={progress.price === null ? t('winner.enter') : formatWon(progress.price)}
        onPress={() => setEditing('price')}
      />
      {!terms?.payments && (
        <FramedRow
          label={t('winner.plan.notReadShort')}
          action={t(progress.percents ? 'winner.plan.changePercents' : 'winner.plan.enterPercents')}
          onPress={() => setEditing('percents')}
        />
      )}
      {(chosen || progress.price !== null) && paymentTerms(terms, progress) && (
        <PriceBasis
          complex={complex}
          page={terms?.payments?.page}
          isTyped={progress.price !== null}
        />
      )}
      {editing === 'price' && (
        <AmountSheet
          title={t(offerKey('winner.home.price', complex))}
          help={t(offerKey('winner.home.priceHelp', complex))}
          initial={progress.price}
          onSave={(price) => note({ price })}
          onClose={close}
        />
      )}
      {editing === 'percents' && (
        <PercentsSheet
          initial={progress.percents}
          onSave={(percents) => note({ percents })}
          onClose={close}
        />
      )}
    </>
  );
}

export function DownPaymentStep({ number, part, timeline: { complex }, terms, progress }) {
  const { t } = useWords();
  const act = useAct(complex.id);
  const { payment } = part;
  const hasSigned = progress.status === 'signed';
  const title = payment?.amount
    ? t('winner.down.titleWith', { amount: formatWon(payment.amount) })
    : t('winner.down.title');
  return (
    <NumberedStep
      number={number}
      part={part}
      title={title}
      when={!part.isDone && t('winner.down.beforeSigning')}
      action={
        payment &&
        !hasSigned && (
          <CheckBox
            label={t('winner.down.paid')}
            isOn={payment.isPaid}
            onChange={(isPaid) => act({ type: 'editPayment', id: payment.id, edit: { isPaid } })}
          />
        )
      }
    >
      {!part.isDone && <OwnHome complex={complex} terms={terms} progress={progress} />}
    </NumberedStep>
  );
}
