// The calendar file is read outside the app, so it carries its own words.
export const WORDS = {
  ko: {
    language: 'ko',
    calendar: '청약 일정',
    sample: '예시',
    cancelled: '취소됨',
    assumed: '시간 미공개',
    assumedWindow: (open, close) =>
      `시간이 공개되지 않았습니다. 보통의 시간인 ${open}~${close}로 가정했습니다.`,
    assumedPosting:
      '발표 시각이 공개되지 않았습니다. 보통 당일 16:00 또는 17:00 이후에 게시됩니다.',
    posted: (when) => `${when} 발표 (한국 시간)`,
    textMessage: (time) => `문자 수신에 동의한 당첨자와 예비입주자에게는 ${time}에 문자가 갑니다.`,
    closes: (when) => `${when} 마감 (한국 시간)`,
    mayClose: (when) => `이르면 ${when}에 마감될 수 있습니다 (한국 시간)`,
    contractWarning: '계약 기간을 놓치면 당첨이 취소됩니다.',
    penalties: {
      restricted: '이후의 당첨도 제한됩니다.',
      unknown: '재당첨이 제한될 수 있으니 공고문을 확인하세요.',
    },
    statuses: {
      corrected: '정정된 공고입니다. 공고문을 확인하세요.',
      unlisted: '더 이상 목록에 없는 공고입니다. 공고문을 확인하세요.',
    },
    asOf: (when) => `${when} 기준 참고용 정보이며 법적 효력이 없습니다. 공고 원문을 꼭 확인하세요.`,
  },
  en: {
    language: 'en',
    calendar: 'Housing subscription schedule',
    sample: 'Sample',
    cancelled: 'Cancelled',
    assumed: 'hours not published',
    assumedWindow: (open, close) => `Hours not published. The usual ${open}–${close} is assumed.`,
    assumedPosting: 'Time not published. Posted that day, usually after 16:00 or 17:00.',
    posted: (when) => `Posted ${when} KST`,
    textMessage: (time) => `Winners and reserves who opted in get a text at ${time}.`,
    closes: (when) => `Closes ${when} KST`,
    mayClose: (when) => `May close as early as ${when} KST`,
    contractWarning: 'Missing the contract period cancels the win.',
    penalties: {
      restricted: 'It also restricts winning again.',
      unknown: 'It may restrict winning again: check the announcement.',
    },
    statuses: {
      corrected: 'This notice was corrected: check the announcement.',
      unlisted: 'This notice is no longer listed: check the announcement.',
    },
    asOf: (when) =>
      `As of ${when} KST. For reference only, with no legal effect: check the original announcement.`,
  },
};
