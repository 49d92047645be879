import check from './check';
import documents from './documents';
import points from './points';
import result from './result';
import verdicts from './verdicts';

const ko = {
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
