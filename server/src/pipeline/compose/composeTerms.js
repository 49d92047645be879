// A complex's terms: the feeds' unit types and contacts, and what its announcement prints.
const UNKNOWN_OF_TYPE = {
  supplyAreaM2: null,
  deposit: null,
  monthlyRent: null,
  generalUnits: null,
  specialUnits: {},
};

const UNKNOWN_OF_PAYMENTS = {
  downParts: [],
  interimDays: [],
  interimPercents: [],
  balanceDay: null,
  balanceDaysAfterSigning: null,
  hasInterimLoan: null,
};

const NOTHING_PRINTED = {
  resaleBan: null,
  residenceDuty: null,
  contractPlace: null,
  payments: null,
  reserveDraw: null,
  papers: [],
};

/** The operator's fields over the printed ones, less the printed details that they make untrue. */
function correctPayments(printed, given) {
  if (!printed && !('downPercent' in given)) return null;
  const changes = (field) => field in given && given[field] !== printed?.[field];
  return {
    ...UNKNOWN_OF_PAYMENTS,
    ...printed,
    ...(changes('downPercent') && { downParts: [] }),
    ...((changes('interimPercent') || changes('interimDays')) && { interimPercents: [] }),
    ...(given.interimPercent === 0 && { interimDays: [] }),
    ...((given.balanceDay || given.balanceDaysAfterSigning) && {
      balanceDay: null,
      balanceDaysAfterSigning: null,
    }),
    page: null,
    ...given,
  };
}

/** `printed` is the announcement's terms, and `given` the operator's, which win field by field. */
export function composeTerms(facts, printed = {}, given = {}) {
  const { id, unitTypes, phone = null, website = null, builder = null, moveInMonth = null } = facts;
  return {
    complexId: id,
    unitTypes: unitTypes.map((type) => ({ ...UNKNOWN_OF_TYPE, ...type })),
    ...{ phone, website, builder, moveInMonth },
    ...NOTHING_PRINTED,
    ...printed,
    ...given,
    ...(given.payments && { payments: correctPayments(printed.payments, given.payments) }),
  };
}
