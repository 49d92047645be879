export default {
  ko: {
    intro: '알림이 늦거나 안 올 만한 이유가 있는지 살펴봐요.',
    good: '정상',
    look: '확인 필요',
    permission: { title: '알림 권한', good: '알림이 허용돼 있어요.' },
    web: { title: '웹에서 받는 알림' },
    faults: {
      title: '앱 오류',
      text: '앱에 문제가 생겼어요. 앱을 다시 열고 알림이 예약돼 있는지 확인해 주세요.',
    },
    exact: { title: '제시간에 받기', open: '‘알람 및 리마인더’ 설정 열기' },
    clock: {
      title: '기기 시계',
      good: '시간이 잘 맞아요.',
      unknown: '인터넷에 연결되면 시간이 맞는지 확인해요.',
    },
    data: {
      title: '청약 일정',
      updated: '{{when}}에 받은 일정이에요.',
      never: '아직 일정을 받지 못했어요.',
      unreachable: '지금은 새 일정을 받을 수 없어요.',
      refresh: '지금 새로 고침',
    },
    background: {
      title: '앱을 닫아 둔 동안',
      ran: '{{when}}에 마지막으로 자동 확인했어요.',
      never: '아직 자동으로 확인한 적이 없어요.',
      mayBeLate:
        '언제 확인할지는 휴대폰이 정해서, 바뀐 일정과 새 공고를 늦게 알 수 있어요. 마감 전에는 앱을 한번 열어 보세요.',
      off: '백그라운드 새로 고침이 꺼져 있어서, 바뀐 일정과 새 공고는 앱을 열어야 알 수 있어요.',
    },
    notices: {
      title: '새 공고 알림',
      looked: '{{when}}에 조건 {{count}}개로 새 공고를 찾아봤어요.',
    },
    armed: {
      title: '예약된 알림',
      all: '{{when}}까지 알림 {{count}}개를 모두 예약했어요.',
      noneLeft: '관심 단지에 남은 알림이 없어요.',
      silenced: '예약된 알림이 없어요.',
      none: '아직 예약할 알림이 없어요. 마음에 드는 단지에 별을 눌러 보세요.',
    },
    test: {
      send: '테스트 알림 보내기',
      sent: '{{count}}초 뒤에 보낼게요. 화면을 끄고 기다려 보세요.',
      sentOnWeb: '{{count}}초 뒤에 보낼게요. 이 페이지를 열어 두세요.',
      failed: '테스트 알림을 보내지 못했어요. {{reason}}',
    },
  },
  en: {
    intro: 'What could make an alert late, or stop it.',
    good: 'Fine',
    look: 'Check',
    permission: { title: 'Permission', good: 'Notifications are allowed.' },
    web: { title: 'On the web' },
    faults: {
      title: 'App errors',
      text: 'Part of the app failed. Restart it, and check that your alerts are set.',
    },
    exact: { title: 'Exact timing', open: 'Open Alarms & reminders' },
    clock: {
      title: 'Device clock',
      good: "It agrees with the server's.",
      unknown: 'It is compared once the server can be reached.',
    },
    data: {
      title: 'Schedules',
      updated: 'Last updated {{when}}.',
      never: 'No schedules have been fetched yet.',
      unreachable: "The server can't be reached just now.",
      refresh: 'Refresh now',
    },
    background: {
      title: 'While the app is closed',
      ran: 'It last ran in the background {{when}}.',
      never: 'It has not run in the background yet.',
      mayBeLate:
        'The phone decides when, so a change or a new notice may come late, or not at all. Open the app before a deadline.',
      off: 'Background refresh is off, so changes and new notices arrive only when you open the app.',
    },
    notices: {
      title: 'New-notice alerts',
      looked: 'Last looked {{when}}, for {{count}} searches.',
      looked_one: 'Last looked {{when}}, for one search.',
    },
    armed: {
      title: 'Alerts set',
      all: 'All {{count}} are set, up to {{when}}.',
      all_one: 'One is set, for {{when}}.',
      noneLeft: 'Your stars have no alerts left.',
      silenced: 'No alerts are set.',
      none: 'There are none to set. Star a complex to get its alerts.',
    },
    test: {
      send: 'Send a test alert',
      sent: 'It comes in {{count}} seconds. Try locking the screen.',
      sentOnWeb: 'It comes in {{count}} seconds. Keep this page open.',
      failed: "Couldn't send the test alert. Cause: {{reason}}",
    },
  },
};
