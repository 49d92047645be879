import check from './check';
import documents from './documents';
import points from './points';
import result from './result';
import verdicts from './verdicts';

const ko = {
  onboarding: {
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
  settings: {
    title: '내 자격과 가점',
    delete: '내 자격 정보 삭제',
    deleteTitle: '자격 정보를 삭제할까요?',
    deleteText:
      '자격 확인 답변과 서류에서 읽은 내용을 이 기기에서 지워요. 지우면 되돌릴 수 없어요. 관심 단지와 알림은 그대로 남아요.',
    confirm: '삭제',
    deleted: '자격 정보를 삭제했어요',
    notDeleted: '기기에서 다 지우지 못했어요. 다시 시도해 주세요',
  },
};

const en = {
  onboarding: {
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
  settings: {
    title: 'Eligibility and points',
    delete: 'Delete my profile',
    deleteTitle: 'Delete your profile?',
    deleteText:
      "Your answers, and what was read from documents, are wiped from this device. This can't be undone. Your stars and alerts stay.",
    confirm: 'Delete',
    deleted: 'Profile deleted',
    notDeleted: "Couldn't wipe everything from this device. Try again",
  },
};

const withParts = (language, own) => ({
  ...own,
  ...check[language],
  ...result[language],
  ...verdicts[language],
  documents: documents[language],
  points: points[language],
});

export default { ko: withParts('ko', ko), en: withParts('en', en) };
