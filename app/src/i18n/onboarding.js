export default {
  ko: {
    welcome: {
      title: '청약 일정, 몇 시까지인지 한눈에',
      text: '특별공급부터 계약까지, 단지마다 내 차례가 언제이고 몇 시에 끝나는지 알려 드려요.',
    },
    alerts: {
      title: '마감을 놓치지 마세요',
      text: '관심 단지의 접수, 당첨자 발표, 계약을 하루 전과 마감 전에 알려 드려요. 로그인은 필요 없어요.',
    },
    check: {
      title: '신청할 수 있는 곳만 보기',
      text: '질문 8개로 내게 맞는 공고만 골라 드려요. 답변은 이 기기에만 남고, 나중에 설정에서 해도 돼요.',
    },
    allow: '알림 허용',
  },
  en: {
    welcome: {
      title: 'Every stage, to the hour',
      text: 'From special supply to the contract, see when your turn comes at each complex, and when it closes.',
    },
    alerts: {
      title: "Don't miss a deadline",
      text: 'For the complexes you star, get alerts for applications, winners and the contract, on the day before and before closing. No login needed.',
    },
    check: {
      title: 'See only what you can apply for',
      text: 'Eight questions narrow the announcements to yours. The answers stay on this device, and you can do it later in Settings.',
    },
    allow: 'Allow notifications',
  },
};
