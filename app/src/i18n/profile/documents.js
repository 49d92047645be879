export default {
  ko: {
    intro:
      '주민등록표 초본, 등본, 청약통장 순위확인서 PDF에서 답변을 읽어 옵니다. 여러 장을 차례로 넣을 수 있습니다.',
    choose: 'PDF 선택',
    addAnother: '다른 서류 추가',
    privacy:
      'PDF, 10MB까지. 이 기기에서만 읽고 파일은 남기지 않습니다. 주민등록번호에서는 생년월일만 가져옵니다.',
    encrypted: '비밀번호를 없애고 다시 시도해 주세요',
    unreadable: '파일을 읽을 수 없습니다. 직접 입력해 주세요',
    enterManually: '직접 입력',
    cause: {
      encrypted: '발급받은 앱에서 비밀번호 없이 다시 저장하면 됩니다.',
      notPdf: 'PDF 파일이 아닙니다.',
      tooLarge: '10MB보다 큰 파일입니다.',
      tooLong: '증명서라기에는 너무 긴 문서입니다. 20쪽까지 읽습니다.',
      tooSlow: '읽는 데 너무 오래 걸려 멈췄습니다.',
      damaged: '손상된 PDF입니다.',
      picture:
        '글자 없이 그림만 든 PDF입니다. 브라우저에서 인쇄해 저장한 증명서가 흔히 그렇습니다.',
      otherDocument: '초본, 등본, 순위확인서가 아닌 다른 문서로 보입니다.',
      noFields: '서류는 맞지만 항목을 찾지 못했습니다.',
      readerMissing: 'PDF를 읽는 기능을 내려받지 못했습니다. 인터넷 연결을 확인해 주세요.',
      inaccessible: '파일을 열지 못했습니다.',
    },
    read: {
      abstract: '초본을 읽었습니다',
      household: '등본을 읽었습니다',
      rank: '순위확인서를 읽었습니다',
    },
    caveat: {
      stayMayBeLonger: '그 전 주소가 나와 있지 않아, 실제 거주 기간은 더 길 수 있습니다.',
      registerIsPartial: '등본만으로는 거주 기간, 부양가족 수, 따로 사는 가족을 알 수 없습니다.',
    },
    whichOne: '본인은 누구인가요?',
    mixesPeople: '서류마다 생년월일이 다릅니다. 모두 본인 서류인지 확인해 주세요.',
    confirm: '읽은 내용 확인',
    confirmHelp:
      '틀린 곳은 고친 뒤 저장하세요. 주택 소유, 혼인신고일, 당첨 이력은 서류에 없어 따로 여쭙니다.',
    fixFirst: '표시된 항목을 먼저 고쳐 주세요.',
    saved: '저장했습니다. 남은 질문에 답해 주세요',
    noFile: '서류가 없나요?',
    howToGet:
      '초본과 등본은 정부24에서 ‘전체 포함’으로 발급해 비밀번호 없이 저장하세요. 순위확인서는 청약홈에서 발급합니다.',
    get: '서류 발급받기 (정부24)',
    getRank: '순위확인서 발급받기 (청약홈)',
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
