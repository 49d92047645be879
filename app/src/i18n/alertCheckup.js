export default {
  ko: {
    intro: '알림이 늦거나 빠질 수 있는 원인을 확인합니다.',
    good: '정상',
    look: '확인 필요',
    permission: { title: '알림 권한', good: '알림이 허용돼 있습니다.' },
    web: { title: '웹의 한계' },
    faults: {
      title: '앱 오류',
      text: '앱의 일부가 제대로 동작하지 않았어요. 앱을 다시 시작하고 예약된 알림을 확인해 주세요.',
    },
    exact: { title: '정확한 시각', open: '알람 및 리마인더 열기' },
    battery: {
      title: '배터리 절약',
      samsung:
        '삼성 휴대폰은 며칠 쓰지 않은 앱을 절전 상태로 만들어 알림을 막습니다. 설정 > 배터리 > 백그라운드 사용 제한 > ‘절전 예외 앱’에 이 앱을 추가하세요.',
      other:
        '일부 휴대폰은 절전을 위해 알림을 늦추거나 막습니다. 이 앱의 배터리 설정을 ‘제한 없음’으로 하고, 자동 시작 항목이 있으면 허용하세요.',
      secondRoute: '중요한 단지는 상세 화면에서 내 캘린더에도 추가해 두세요.',
      open: '배터리 설정 열기',
      offer: '알림이 제때 오게 하려면',
    },
    clock: {
      title: '기기 시계',
      good: '서버 시계와 맞습니다.',
      unknown: '서버에 연결되면 시계를 비교합니다.',
    },
    data: {
      title: '일정 정보',
      updated: '{{when}}에 받은 일정입니다.',
      never: '아직 일정을 받지 못했습니다.',
      background:
        '앱이 닫혀 있으면 바뀐 일정이 늦게 반영될 수 있습니다. 마감 전에는 앱을 열어 보세요.',
      noBackground: '백그라운드 새로 고침이 꺼져 있어, 바뀐 일정은 앱을 열어야 반영됩니다.',
      unreachable: '지금은 서버에서 새 일정을 받을 수 없습니다.',
      refresh: '지금 새로 고침',
    },
    armed: {
      title: '예약된 알림',
      all: '{{when}}까지 {{count}}건을 모두 예약했습니다.',
      noneLeft: '관심 단지에 남은 알림이 없어요.',
      silenced: '예약된 알림이 없어요.',
      none: '예약할 알림이 없습니다. 단지의 별을 눌러 보세요.',
    },
    test: {
      send: '테스트 알림 보내기',
      sent: '{{count}}초 뒤에 보냅니다. 화면을 끄고 기다려 보세요.',
      sentOnWeb: '{{count}}초 뒤에 보냅니다. 페이지를 열어 두세요.',
      failed: '테스트 알림을 보내지 못했습니다. 원인: {{reason}}',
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
    battery: {
      title: 'Battery saving',
      samsung:
        'Samsung phones put an app to sleep after some days unused, which stops its alerts. Add this app under Settings > Battery > Background usage limits > “Never sleeping apps”.',
      other:
        "Some phones delay or stop alerts to save power. Set this app's battery use to “Unrestricted”, and allow autostart if the phone has that setting.",
      secondRoute: 'For a complex that matters, also use “Add to my calendar” on its page.',
      open: 'Open battery settings',
      offer: 'So that alerts arrive on time',
    },
    clock: {
      title: 'Device clock',
      good: "It agrees with the server's.",
      unknown: 'It is compared once the server can be reached.',
    },
    data: {
      title: 'Schedules',
      updated: 'Last updated {{when}}.',
      never: 'No schedules have been fetched yet.',
      background:
        'A change may reach a closed app late, or not at all. Open the app before a deadline.',
      noBackground: 'Background refresh is off, so changes arrive only when you open the app.',
      unreachable: "The server can't be reached just now.",
      refresh: 'Refresh now',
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
