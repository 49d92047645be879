// What is said when alerts end, and asked before they do.
export default {
  ko: {
    ended: '알림 {{count}}건이 꺼졌어요: {{stages}}',
    did: {
      unstar: '{{name}}: 관심 단지에서 뺐어요.',
      switch: '{{name}}: 알림을 껐어요.',
      answer: '{{name}}: 내 상황을 바꿨어요({{answer}}).',
      takeBack: '{{name}}: 이전 상황으로 돌렸어요.',
      tick: '{{name}}: 접수 알림을 껐어요.',
      note: '{{name}}: 내용을 바꿨어요.',
      editPayment: '{{name}}: 납부 내역을 바꿨어요.',
      removeAppointment: '{{name}}: 예약을 지웠어요.',
      settings: '{{name}}: 기본 알림을 껐어요.',
      removeLeftovers: '{{name}}: 이 기기에서 지웠어요.',
      acceptLoss: '{{name}}: 이 기기에서도 껐어요.',
    },
    ask: {
      unstar: '관심 단지에서 뺄까요?',
      switch: '서류·계약 알림을 끌까요?',
      early: '아직 발표 전이에요',
      beforeContract: '아직 계약 기간 전이에요',
      removeLeftovers: '이 기기에서 지울까요?',
    },
    why: {
      atStake:
        '{{name}}에는 당첨, 예비 순번, 예약 또는 납부 일정이 남아 있어요. 알림이 꺼지면 기한을 놓쳐 집을 잃을 수 있어요.',
      early: '{{name}}의 당첨자는 아직 발표되지 않았어요. 지금 바꾸면 접수와 발표 알림이 꺼져요.',
      beforeContract:
        '{{name}}의 계약 기간은 아직 시작되지 않았어요. 지금 바꾸면 서류 제출과 계약 알림이 꺼져요.',
      leftovers: '{{name}}의 알림이 이 기기에서 꺼져요. 계정에 저장된 목록은 그대로예요.',
    },
    confirm: {
      unstar: '그래도 빼기',
      switch: '그래도 끄기',
      answer: '그래도 바꾸기({{answer}})',
      removeLeftovers: '지우기',
    },
    loss: {
      removed: '{{name}}: 다른 기기에서 관심 단지를 해제했어요',
      switched: '{{name}}: 다른 기기에서 알림을 껐어요({{switches}})',
      held: {
        text: '놓치면 안 되는 일정이 남아 있어 이 기기에서는 알림을 그대로 두었어요. 계속 받을까요?',
        keep: '이 기기에서 계속 받기',
        accept: '여기서도 끄기',
      },
      ended: { text: '이 기기에서도 그 알림이 꺼졌어요.', keep: '되돌리기', accept: '확인했어요' },
    },
    answer: {
      applied: '신청함',
      notApplied: '신청 안 함',
      won: '당첨',
      reserve: '예비',
      notSelected: '낙첨',
      signed: '계약 완료',
    },
  },
  en: {
    ended: '{{count}} alerts ended: {{stages}}.',
    ended_one: '1 alert ended: {{stages}}.',
    did: {
      unstar: '{{name}}: removed from the watchlist.',
      switch: '{{name}}: switched off.',
      answer: '{{name}}: marked “{{answer}}”.',
      takeBack: '{{name}}: answer taken back.',
      tick: '{{name}}: window unticked.',
      note: '{{name}}: details changed.',
      editPayment: '{{name}}: payment changed.',
      removeAppointment: '{{name}}: appointment removed.',
      settings: '{{name}}: switched off in Settings.',
      removeLeftovers: '{{name}}: removed from this device.',
      acceptLoss: '{{name}}: ended on this device too.',
    },
    ask: {
      unstar: 'Remove this star?',
      switch: 'Turn off documents and contract alerts?',
      early: 'Winners are not posted yet',
      beforeContract: 'The contract has not opened yet',
      removeLeftovers: 'Remove from this device?',
    },
    why: {
      atStake:
        'You have a win, a reserve place, an appointment or a payment at stake in {{name}}. Without its alerts you could miss a deadline and lose the home.',
      early:
        'The result for {{name}} is not out. Answering now ends its application and winner alerts.',
      beforeContract:
        'The contract period of {{name}} has not begun. Answering now ends its documents and contract alerts.',
      leftovers:
        "The alerts for {{name}} leave this device. The account's own list doesn't change.",
    },
    confirm: {
      unstar: 'Remove anyway',
      switch: 'Turn off anyway',
      answer: 'Mark “{{answer}}” anyway',
      removeLeftovers: 'Remove',
    },
    loss: {
      removed: '{{name}} was unstarred on another device',
      switched: '{{name}}: another device switched off {{switches}}',
      held: {
        text: 'Something is at stake, so this device has kept its alerts. Keep them?',
        keep: 'Keep them on this device',
        accept: 'End them here too',
      },
      ended: {
        text: 'Those alerts have ended on this device too.',
        keep: 'Undo',
        accept: 'Got it',
      },
    },
    answer: {
      applied: 'Applied',
      notApplied: "Didn't apply",
      won: 'Won',
      reserve: 'Reserve',
      notSelected: 'Not selected',
      signed: 'Signed',
    },
  },
};
