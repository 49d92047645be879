// What notifications say. They are read later than they are written, so every time is absolute.
export default {
  ko: {
    when: { today: '오늘', tomorrow: '내일 {{day}}' },
    line: {
      labelled: '{{label}}: {{text}}',
      lastDay: '마지막 날',
      opensSometime: '{{day}} 시작(시간 미공개)',
      openUntil: '{{when}}까지',
      tonight: '오늘 밤 자정({{when}}) 발표',
      thatNight: '그날 밤 자정({{when}}) 발표',
      postedNow: '지금 발표됐습니다',
      postedSometime: '{{day}} 발표, 보통 16시나 17시 이후',
      documentsHint: '보통 계약 전에 서류를 내야 합니다. 모집공고에서 기간을 확인하세요',
      hint: '{{text}}',
      ifWon: '당첨됐다면 {{text}}',
      ifShortlisted: '서류 대상자라면 {{text}}',
    },
    note: {
      textFollows: '{{time}}에 문자가 옵니다. 문자 수신을 신청한 당첨자와 예비입주자만 받습니다.',
      textSent:
        '{{time}} 문자는 수신을 신청한 당첨자와 예비입주자에게만 갑니다. 문자가 없어도 결과를 확인하세요.',
      clash:
        '당첨자 발표일이 같은 관심 단지: {{others}}. 둘 다 신청하면 모두 무효가 될 수 있습니다.',
      reserve: '예비입주자의 일정은 따로 안내됩니다.',
      documents: '서류를 내지 않으면 당첨을 잃을 수 있습니다.',
      restricted: '계약 기간을 놓치면 당첨이 취소되고 재당첨이 제한됩니다.',
      restrictedYears: '계약 기간을 놓치면 당첨이 취소되고 재당첨이 {{count}}년간 제한됩니다.',
      unknown:
        '계약 기간을 놓치면 당첨이 취소되고 재당첨이 제한될 수 있습니다. 모집공고를 확인하세요.',
      none: '계약 기간을 놓치면 당첨이 취소됩니다. 이 공급은 재당첨 제한이 없습니다.',
    },
    several: '{{first}} 외 {{count}}곳',
    change: {
      moved: '일정이 바뀌었습니다. {{label}}: {{before}} → {{after}}',
      added: '일정이 나왔습니다. {{label}}: {{after}}',
      withdrawn: '일정이 빠졌습니다. {{label}}: {{before}}',
      slots: '시간대가 바뀌었습니다. {{label}}: {{after}}',
      cancelled: '공고가 취소됐습니다.',
      corrected: '공고가 정정됐습니다. 모집공고를 확인하세요.',
    },
    renew: {
      title: '앱을 열어 알림을 이어 주세요',
      body: '휴대폰에 한 번에 예약할 수 있는 알림 수가 정해져 있습니다. 앱을 열어야 {{when}}부터의 알림이 예약됩니다.',
    },
    test: { title: '테스트 알림', body: '알림이 잘 도착했습니다. 예정 시각: {{when}}' },
    channel: { deadline: '마감 알림', normal: '일정과 당첨자 발표', silent: '자정 발표(무음)' },
    decline: '신청 안 함',
  },
  en: {
    when: { today: 'today', tomorrow: 'tomorrow ({{day}})' },
    line: {
      labelled: '{{label}}: {{text}}',
      lastDay: 'last day',
      opensSometime: 'opens {{day}} (hours not published)',
      openUntil: 'until {{when}}',
      tonight: 'tonight at midnight ({{when}})',
      thatNight: 'that night at midnight ({{when}})',
      postedNow: 'posted now',
      postedSometime: 'posted {{day}}, usually after 16:00 or 17:00',
      documentsHint: 'documents are usually due before the contract. Check the announcement',
      hint: 'Your {{text}}',
      ifWon: 'If you won, {{text}}',
      ifShortlisted: 'If you are shortlisted, {{text}}',
    },
    note: {
      textFollows: 'A text follows at {{time}}, only to winners and reserves who opted in.',
      textSent:
        'The {{time}} text goes only to winners and reserves who opted in. No text? Check anyway.',
      clash: 'Same winner date as {{others}}: applying to both can void both.',
      reserve: 'As a reserve, your dates come separately.',
      documents: 'Missing the documents can forfeit a win.',
      restricted: 'Missing the contract period cancels the win and restricts winning again.',
      restrictedYears:
        'Missing the contract period cancels the win and restricts winning again for {{count}} years.',
      restrictedYears_one:
        'Missing the contract period cancels the win and restricts winning again for 1 year.',
      unknown:
        'Missing the contract period cancels the win and may restrict winning again: check the announcement.',
      none: 'Missing the contract period cancels the win. This offer does not restrict winning again.',
    },
    several: '{{first}} and {{count}} more',
    change: {
      moved: 'Changed. {{label}}: {{before}} → {{after}}',
      added: 'Announced. {{label}}: {{after}}',
      withdrawn: 'Withdrawn. {{label}}: {{before}}',
      slots: 'Its hours changed. {{label}}: {{after}}',
      cancelled: 'The announcement was cancelled.',
      corrected: 'Corrected: check the announcement.',
    },
    renew: {
      title: 'Open the app to renew your alerts',
      body: 'A phone holds only so many alerts. Those from {{when}} on are set when you open the app.',
    },
    test: { title: 'Test alert', body: 'Alerts reach you. This one was due {{when}}.' },
    channel: {
      deadline: 'Closing deadlines',
      normal: 'Openings and results',
      silent: 'Midnight results (silent)',
    },
    decline: "Didn't apply",
  },
};
