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
        '만 30세가 된 날과 혼인신고일 중 빠른 날부터 계산해요. 집이 있거나 30세 미만 미혼이면 비워 두세요(0점).',
      dependants: '본인은 빼고 세어 주세요.',
      accountMonths: '7년이면 84예요. 통장이 없으면 비워 두세요.',
      spouseAccountMonths: '최대 3점을 더해 줘요. 내 통장 점수와 합쳐 17점까지예요.',
    },
    prefilled: '내 답변을 오늘 기준으로 계산했어요. 여기서 바꿔도 답변은 그대로예요.',
    incomplete: '답하지 않은 질문이 있어서 일부만 채웠어요. 빈칸은 없는 것으로 계산해요.',
    reset: '내 답변으로 되돌리기',
    scope: '가점은 민간분양 1순위에서 쓰여요. 실제 점수는 단지마다 모집공고일 기준으로 계산해요.',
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
