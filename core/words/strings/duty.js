// What a winner is told to do.
export default {
  ko: {
    contract: '{{when}}까지 계약하세요',
    documents: '{{when}}까지 서류를 내세요',
    signBy: '계약 기한은 {{when}}입니다.',
    outside: '내 예약이 공고된 일정을 벗어나요. {{label}}: {{when}}',
    waiting: '예비 순번 연락을 기다리는 중',
    over: '계약 기간이 끝났습니다',
    overHelp:
      '계약하셨다면 이 단지에서 ‘계약했어요’를 눌러 주세요. 아직이라면 지금 사업주체에 전화해 방법이 있는지 물어보세요.',
    noDates: '계약 일정 미발표',
    noDatesHelp: '사업주체의 안내를 받으면 ‘내 예약 추가’로 등록해 두세요.',
    cancelled: '당첨된 단지의 공고가 취소되었습니다',
    cancelledHelp: '당첨이 어떻게 되는지 사업주체에 확인하세요.',
  },
  en: {
    contract: 'Sign by {{when}}',
    documents: 'Hand in documents by {{when}}',
    signBy: 'The contract deadline is {{when}}.',
    outside: 'Your appointment is outside the announced period. {{label}}: {{when}}',
    waiting: 'Waiting to be called',
    over: 'The contract period has ended',
    overHelp:
      'If you signed, tap "I have signed" on this complex. If not, call the issuer now and ask what can still be done.',
    noDates: 'Contract dates not announced yet',
    noDatesHelp: 'When the issuer gives you a time, add it with "Set my appointment".',
    cancelled: 'The announcement you won was cancelled',
    cancelledHelp: 'Ask the issuer what happens to your win.',
  },
};
