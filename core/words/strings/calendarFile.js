export default {
  ko: {
    name: '청약 일정',
    sample: '예시',
    cancelled: '취소됨',
    assumed: '시간은 공고문 확인',
    assumedWindow: '공고에 시간이 없어 보통의 시간({{hours}})으로 넣었어요.',
    folded: '기간이 길어 {{count}}일은 캘린더에 넣지 않았어요.',
    asOf: '{{when}} 기준 참고용 정보로, 법적 효력이 없어요. 공고문을 꼭 확인하세요.',
  },
  en: {
    name: 'Housing subscription schedule',
    sample: 'Sample',
    cancelled: 'Cancelled',
    assumed: 'hours not published',
    assumedWindow: 'Hours not published. The usual {{hours}} is assumed.',
    folded: 'It runs on {{count}} more days, which are left out of the calendar.',
    asOf: 'As of {{when}}. For reference only, with no legal effect: check the original announcement.',
  },
};
