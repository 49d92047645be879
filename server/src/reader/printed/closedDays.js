// The days off that a period leaves out, as in `(토·일 제외)`.

export const CLOSED_DAYS = ['saturday', 'sunday', 'holiday'];

const DAY_OFF = '(?:[토일](?:요일)?|주말|(?:법정|대체|임시)? ?공?휴일)';
const DAYS_OFF = `${DAY_OFF}(?:(?:[ ,·ㆍ․‧∙./]|및|[과와])*${DAY_OFF}){0,4}`;
const SHUT = String.raw`(?:에?[은는]|에)? ?(?:(?:계약|체결|접수|방문|운영) ?)*(?:제외|휴무|휴관|불가|미운영)(?! ?(?:없|하지|되지))`;

/** The source of a pattern for the whole remark. `포함` says the opposite, and does not match. */
export const CLOSED_REMARK = String.raw`${DAYS_OFF}(?: ?(?:및|[,·]) ?점심 ?시간)?${SHUT}`;

// `3일 제외` and `해당일 제외` name no Sunday.
const REMARKS = new RegExp(String.raw`(?<![가-힣\d])${CLOSED_REMARK}`, 'g');

const NAMES = {
  saturday: /토|주말/,
  sunday: /(?<![요휴])일|주말/,
  holiday: /휴일/,
};

/** Those of `CLOSED_DAYS` that the text leaves out. */
export function closedDaysIn(text) {
  const remarks = text.match(REMARKS)?.join(' ') ?? '';
  return CLOSED_DAYS.filter((kind) => NAMES[kind].test(remarks));
}
