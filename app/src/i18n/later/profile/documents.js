export default {
  ko: {
    intro:
      '주민등록 초본, 등본, 청약통장 순위확인서 PDF를 넣으면 답변을 채워 드려요. 여러 장을 차례로 넣어도 돼요.',
    choose: 'PDF 선택',
    addAnother: '다른 서류 추가',
    privacy:
      '10MB 이하 PDF만 돼요. 이 기기에서만 읽고 파일은 남기지 않아요. 주민등록번호에서는 생년월일만 가져와요.',
    encrypted: '비밀번호를 없애고 다시 시도해 주세요',
    unreadable: '파일을 읽지 못했어요. 직접 입력해 주세요',
    enterManually: '직접 입력',
    cause: {
      encrypted: '발급받은 앱에서 비밀번호 없이 다시 저장하면 돼요.',
      notPdf: 'PDF 파일이 아니에요.',
      tooLarge: '10MB가 넘는 파일이에요.',
      tooLong: '20쪽이 넘는 문서는 읽을 수 없어요.',
      tooSlow: '읽는 데 너무 오래 걸려서 멈췄어요.',
      damaged: '파일이 손상됐어요.',
      picture: '글자 없이 이미지만 든 PDF예요. 브라우저에서 인쇄로 저장하면 이렇게 되곤 해요.',
      otherDocument: '초본, 등본, 순위확인서가 아닌 것 같아요.',
      noFields: '서류는 맞는데 필요한 내용을 찾지 못했어요.',
      readerMissing: 'PDF를 읽을 준비를 하지 못했어요. 인터넷 연결을 확인해 주세요.',
      inaccessible: '파일을 열지 못했어요.',
    },
    read: {
      abstract: '초본을 읽었어요',
      household: '등본을 읽었어요',
      rank: '순위확인서를 읽었어요',
    },
    caveat: {
      stayMayBeLonger: '이전 주소가 안 나와 있어서 실제 거주 기간은 더 길 수 있어요.',
      registerIsPartial: '등본만으로는 거주 기간, 부양가족 수, 따로 사는 가족을 알 수 없어요.',
    },
    whichOne: '이 중에 누가 본인인가요?',
    mixesPeople: '서류마다 생년월일이 달라요. 모두 본인 서류인지 확인해 주세요.',
    confirm: '읽은 내용이 맞나요?',
    confirmHelp:
      '틀린 곳이 있으면 고쳐서 저장해 주세요. 주택 소유, 혼인신고일, 당첨 이력은 서류에 없어서 따로 여쭤볼게요.',
    fixFirst: '표시된 곳을 먼저 고쳐 주세요.',
    saved: '저장했어요. 남은 질문에 답해 주세요',
    noFile: '서류가 없나요?',
    howToGet:
      '초본과 등본은 정부24에서 ‘전체 포함’으로 발급받아 비밀번호 없이 저장하세요. 순위확인서는 청약홈에서 받을 수 있어요.',
    get: '정부24에서 서류 발급받기',
    getRank: '청약홈에서 순위확인서 발급받기',
  },
  en: {
    intro:
      'Fill your answers from the PDF of a resident abstract (초본), a household register (등본) or an account ranking confirmation (순위확인서). Several files add up.',
    choose: 'Choose a PDF',
    addAnother: 'Add another document',
    privacy:
      'PDF, up to 10 MB. It is read on this device and not kept. Of a resident number, only the birth date is taken.',
    encrypted: 'Remove the password and try again',
    unreadable: "Couldn't read this file; enter manually",
    enterManually: 'Enter manually',
    cause: {
      encrypted: 'Save it again from the app that issued it, without a password.',
      notPdf: 'It is not a PDF.',
      tooLarge: 'It is larger than 10 MB.',
      tooLong: 'It is too long for a certificate. Up to 20 pages are read.',
      tooSlow: 'Reading it took too long.',
      damaged: 'The PDF is damaged.',
      picture:
        'This PDF is only a picture, with no text. Certificates printed from a browser often are.',
      otherDocument: 'It looks like another document, not a 초본, 등본 or 순위확인서.',
      noFields: 'It is the right document, but none of its fields was found.',
      readerMissing: "The PDF reader couldn't be downloaded. Check your connection.",
      inaccessible: "The file couldn't be opened.",
    },
    read: {
      abstract: 'Read the abstract (초본)',
      household: 'Read the household register (등본)',
      rank: 'Read the ranking confirmation (순위확인서)',
    },
    caveat: {
      stayMayBeLonger: 'It shows no earlier address, so you may have lived there longer.',
      registerIsPartial:
        "It can't show how long you have lived there, who counts as a dependant, or family living apart.",
    },
    whichOne: 'Which one are you?',
    mixesPeople: 'These documents give different birth dates. Check that all of them are yours.',
    confirm: 'Confirm what was read',
    confirmHelp:
      'Correct anything wrong, then save. No document shows home ownership, a marriage date or past wins, so the check asks for those.',
    fixFirst: 'Correct the marked fields first.',
    saved: 'Saved. Now answer the remaining questions',
    noFile: 'No documents yet?',
    howToGet:
      '정부24 issues the 초본 and the 등본: choose 전체 포함 (include everything) and save without a password. 청약홈 issues the 순위확인서.',
    get: 'Get documents',
    getRank: 'Get the 순위확인서 at 청약홈',
  },
};
