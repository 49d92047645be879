export default {
  ko: {
    star: '{{name}} 관심 등록',
    unstar: '{{name}} 관심 해제',
    remove: '삭제',
    full: '관심 단지는 {{count}}개까지 등록할 수 있습니다. 끝난 단지를 먼저 빼 주세요.',
    fromWeb: '웹에서 추가',
    unknown: '{{id}}의 일정을 아직 받지 못해 알림이 없습니다. 연결되면 다시 불러옵니다.',
    empty: '관심 단지가 없습니다',
    emptyHelp: '단지의 별을 누르면 접수, 발표, 계약 알림을 보내 드려요.',
    browse: '캘린더 둘러보기',
    event: {
      appStart: '접수 시작',
      appEnd: '접수 마감',
      winner: '당첨자 발표',
      contractStart: '서류·계약',
    },
  },
  en: {
    star: 'Star {{name}}',
    unstar: 'Unstar {{name}}',
    remove: 'Remove',
    full: 'You can star up to {{count}} complexes. Remove one that has ended first.',
    fromWeb: 'Added on the web',
    unknown:
      'The schedule of {{id}} has not arrived, so it has no alerts yet. It loads once you are online.',
    empty: 'No starred complexes yet',
    emptyHelp: 'Star a complex to get alerts for its application, winners and contract.',
    browse: 'Browse the calendar',
    event: {
      appStart: 'Application start',
      appEnd: 'Application end',
      winner: 'Winners',
      contractStart: 'Documents and contract',
    },
  },
};
