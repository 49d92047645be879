// What notifications say. They are read later than they are written, so every time is absolute.
export default {
  ko: {
    lastDay: '마지막 날',
    documentsHint: '보통 계약 전에 서류를 내야 해요. 공고문에서 기간을 확인하세요',
    yours: '{{text}}',
    ifWon: '당첨됐다면 {{text}}',
    ifShortlisted: '서류 대상자라면 {{text}}',
    note: {
      textFollows: '{{time}}에 문자가 와요. 문자 수신을 신청한 당첨자와 예비입주자만 받아요.',
      textSent:
        '{{time}} 문자는 수신을 신청한 당첨자와 예비입주자에게만 가요. 문자가 없어도 결과를 확인하세요.',
      clash: '당첨자 발표일이 같은 관심 단지: {{others}}. 둘 다 신청하면 모두 무효가 될 수 있어요.',
      todaysHours: '오늘 가능한 시간: {{hours}}',
      transferLimit: '계약금은 계약 전에 입금해요. 은행 이체 한도를 미리 확인하세요.',
      reserve: '예비입주자 일정은 따로 안내돼요.',
      documents: '서류를 내지 않으면 당첨이 취소될 수 있어요.',
    },
    miss: {
      restricted: '계약 기간을 놓치면 당첨이 취소되고 재당첨이 제한돼요.',
      restrictedYears: '계약 기간을 놓치면 당첨이 취소되고 재당첨이 {{count}}년간 제한돼요.',
      unknown: '계약 기간을 놓치면 당첨이 취소되고 재당첨이 제한될 수 있어요. 공고문을 확인하세요.',
      none: '계약 기간을 놓치면 당첨이 취소돼요. 이 공급은 재당첨 제한이 없어요.',
    },
    several: '{{first}} 외 {{count}}곳',
    change: {
      moved: '일정이 바뀌었어요. {{label}}: {{before}} → {{after}}',
      added: '일정이 나왔어요. {{label}}: {{after}}',
      withdrawn: '일정이 빠졌어요. {{label}}: {{before}}',
      unlisted: '공고가 목록에서 사라졌어요. 알림은 그대로 두었으니 공고문을 확인하세요.',
      unknown: '공고 상태가 바뀌었어요. 공고문을 확인하세요.',
      cancelled: '공고가 취소됐어요.',
      corrected: '정정공고가 나왔어요. 공고문을 확인하세요.',
    },
  },
  en: {
    lastDay: 'last day',
    documentsHint: 'documents are usually due before the contract. Check the announcement',
    yours: 'Your {{text}}',
    ifWon: 'If you won, {{text}}',
    ifShortlisted: 'If you are shortlisted, {{text}}',
    note: {
      textFollows: 'A text follows at {{time}}, only to winners and reserves who opted in.',
      textSent:
        'The {{time}} text goes only to winners and reserves who opted in. No text? Check anyway.',
      clash: 'Same winner date as {{others}}: applying to both can void both.',
      todaysHours: "Today's hours: {{hours}}",
      transferLimit:
        "The down payment is transferred before signing: check your bank's transfer limit.",
      reserve: 'As a reserve, your dates come separately.',
      documents: 'Missing the documents can forfeit a win.',
    },
    miss: {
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
      unlisted: 'No longer listed. Your alerts stay on; check the announcement.',
      unknown: 'Its status changed: check the announcement.',
      cancelled: 'The announcement was cancelled.',
      corrected: 'Corrected: check the announcement.',
    },
  },
};
