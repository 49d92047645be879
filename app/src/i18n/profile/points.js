export default {
  ko: {
    total: '{{score}}점',
    part: { homeless: '무주택 기간', dependants: '부양가족', account: '청약통장 가입 기간' },
    field: {
      homelessYears: '무주택 기간 (년)',
      dependants: '부양가족 수 (명)',
      accountMonths: '통장 가입 기간 (개월)',
      spouseAccountMonths: '배우자 통장 가입 기간 (개월, 선택)',
    },
    hint: {
      homelessYears:
        '만 30세와 혼인신고일 중 빠른 날부터 셉니다. 집이 있거나 30세 미만 미혼이면 비워 두세요(0점).',
      dependants: '본인은 뺍니다.',
      accountMonths: '7년이면 84입니다. 통장이 없으면 비워 두세요.',
      spouseAccountMonths: '최대 3점을 더하며, 합쳐서 17점까지입니다.',
    },
    prefilled: '내 답변으로 오늘 기준 값을 채웠습니다. 여기서 고쳐도 답변은 바뀌지 않습니다.',
    incomplete: '답하지 않은 항목이 있어 일부만 채웠습니다. 빈칸은 없는 것으로 계산합니다.',
    reset: '내 답변으로 되돌리기',
    scope: '가점은 민영주택 1순위에 쓰이며, 실제로는 단지마다 모집공고일을 기준으로 계산합니다.',
  },
  en: {
    total: '{{score}} points',
    part: { homeless: 'Without a home', dependants: 'Family', account: 'Account' },
    field: {
      homelessYears: 'Years without a home',
      dependants: 'Dependants',
      accountMonths: 'Account months',
      spouseAccountMonths: "Months of a spouse's account (optional)",
    },
    hint: {
      homelessYears:
        'From age 30 or from marriage, whichever is earlier. Leave it empty, for 0 points, if you own a home or are unmarried and under 30.',
      dependants: 'Not counting you.',
      accountMonths: '7 years is 84. Leave it empty if you have no account.',
      spouseAccountMonths: 'Adds up to 3 points, within the 17.',
    },
    prefilled:
      'Filled from your answers, as of today. Changes here leave your answers as they are.',
    incomplete: 'Some answers are missing, so only part is filled. An empty field counts as none.',
    reset: 'Back to my answers',
    scope:
      "Points decide 1st priority for private homes, and are counted as of each complex's notice date.",
  },
};
