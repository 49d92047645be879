// What a winner is told to do.
export default {
  ko: {
    contract: '{{when}}까지 계약하세요',
    documents: '{{when}}까지 서류를 내세요',
    signBy: '계약은 {{when}}까지예요.',
    outside: '내 예약이 공고된 일정을 벗어나요. {{label}}: {{when}}',
    resultOut: '발표됨 · 계약일은 공고문 확인',
    noPaymentDays: '납부일을 입력하면 알려 드려요',
    waiting: '예비 순번 연락을 기다리는 중',
    over: '계약 기간이 끝났어요',
    overHelp:
      '계약하셨다면 이 단지에서 ‘계약했어요’를 눌러 주세요. 아직이라면 지금 분양사무소에 전화해 방법이 있는지 물어보세요.',
    noDates: '계약 날짜가 아직 없어요',
    noDatesHelp: '분양사무소에서 날짜를 안내받으면 ‘내 예약 추가’로 등록해 두세요.',
    cancelled: '당첨된 단지의 공고가 취소됐어요',
    cancelledHelp: '당첨이 어떻게 되는지 분양사무소에 확인하세요.',
  },
  en: {
    contract: 'Sign by {{when}}',
    documents: 'Hand in documents by {{when}}',
    signBy: 'The contract deadline is {{when}}.',
    outside: 'Your appointment is outside the announced period. {{label}}: {{when}}',
    resultOut: 'Result out · contract dates not known',
    noPaymentDays: 'Enter the payment days to get alerts',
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
