export default {
  ko: {
    alerts: '알림',
    dayBeforeOn: '하루 전 알림',
    atEndOn: '당일·마감 알림',
    alwaysOn:
      '이 둘을 꺼도 당첨된 단지와 내 예약 알림은 와요. 단지별 알림은 관심 단지 탭에서 끌 수 있어요.',
    winnerAlertOff: '‘당일·마감 알림’을 켜야 발표 알림이 와요.',
    winnerAlert: '당첨자 발표 알림',
    winnerAlerts: { midnight: '밤 12시', morning: '아침 8시', both: '둘 다' },
    winnerAlertHint:
      '밤 12시 알림은 신청했다고 표시한 단지만 소리가 나요. 방해 금지 모드에서는 울리지 않아요.',
    language: '언어',
    languages: { device: '기기 언어', ko: '한국어', en: 'English' },
    disclaimer: '이용 안내',
    sources: '자료 출처',
    sourcesText:
      '공공데이터포털에 공개된 청약홈(한국부동산원), 국토교통부 실거래가, LH, 마이홈 자료와 각 단지의 모집공고를 바탕으로 해요. SH 공고는 이 자료에 실렸거나 운영자가 직접 넣은 것만 나와요.',
  },
  en: {
    alerts: 'Alerts',
    dayBeforeOn: 'Day-before alert',
    atEndOn: 'End alert',
    alwaysOn:
      "Alerts for a complex you won, and for your appointments, ignore these two switches. Only that star's own switches end them.",
    winnerAlertOff: 'There is no winner alert while “End alert” is off.',
    winnerAlert: 'Winner alert',
    winnerAlerts: { midnight: '00:00', morning: '08:00', both: 'Both' },
    winnerAlertHint:
      'The 00:00 alert respects Do Not Disturb, and makes a sound only for a complex marked "Applied".',
    language: 'Language',
    languages: { device: 'As the device', ko: '한국어', en: 'English' },
    disclaimer: 'Disclaimer',
    sources: 'Data sources',
    sourcesText:
      "Through the public data portal: the Korea Real Estate Board's 청약홈, the land ministry's transaction prices, LH and 마이홈; and each issuer's announcement. SH notices appear only where those feeds carry them or the service's operator has entered them.",
  },
};
