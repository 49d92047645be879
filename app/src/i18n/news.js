export default {
  ko: {
    status: {
      cancelledHelp: '사업주체가 공고를 취소해서 일정 알림을 모두 껐어요.',
      correctedHelp: '정정공고가 나왔는데 아직 반영하지 못했어요. 아래 일정과 다를 수 있어요.',
      unlistedHelp: '공고가 목록에서 내려갔어요. 알림은 그대로 두었으니 원문을 확인해 주세요.',
      unknownHelp: '앱을 업데이트해야 공고 상태를 볼 수 있어요. 알림은 그대로 두었어요.',
      staleHelp: '마지막으로 받은 일정과 알림을 그대로 두었어요. 공고문을 확인해 주세요.',
    },
    change: { title: '일정이 바뀌었어요', added: '없음', withdrawn: '취소됨', seen: '확인했어요' },
  },
  en: {
    status: {
      cancelledHelp: "The issuer cancelled it, so its schedule's alerts are off.",
      correctedHelp:
        'A correction was issued but has not been found yet. These times may have changed.',
      unlistedHelp: 'It has gone from its list. Your alerts stay on; check the original.',
      unknownHelp: 'This version does not know its status. Your alerts stay on; update the app.',
      staleHelp: 'Its last schedule and its alerts are kept. Check the original announcement.',
    },
    change: { title: 'The times changed', added: 'none', withdrawn: 'withdrawn', seen: 'Got it' },
  },
};
