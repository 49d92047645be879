// What follows a win. No string here holds an amount, since notifications use them.
export const payment = {
  ko: {
    kind: { down: '계약금', interim: '중도금', balance: '잔금', added: '추가 납부' },
    numbered: '{{kind}} {{number}}차',
    due: '{{day}}까지 납부',
    countdown: '납부 {{countdown}}',
    dueToday: '오늘 납부',
    onSigning: '계약할 때',
    afterSigning: '계약 후 {{count}}일 이내',
    atMoveIn: '입주할 때',
    undated: '날짜는 공고문 확인',
    note: '은행 마감 시간과 이체 한도를 미리 확인하세요. 계좌는 계약서에서 확인하세요.',
  },
  en: {
    kind: {
      down: 'Down payment',
      interim: 'Instalment',
      balance: 'Balance',
      added: 'Other payment',
    },
    numbered: '{{kind}} {{number}}',
    due: 'due {{day}}',
    countdown: 'due {{countdown}}',
    dueToday: 'due today',
    onSigning: 'on signing',
    afterSigning: 'within {{count}} days of signing',
    atMoveIn: 'at move-in',
    undated: 'see the announcement',
    note: "Check your bank's hours and transfer limit. Take the account from your contract.",
  },
};

export const draw = {
  ko: {
    label: '예비입주자 동·호수 배정',
    entryBy: '{{when}}까지 입장',
    sometime: '{{day}}, 시간은 공고문 확인',
    cost: {
      restricted:
        '동·호수를 배정받으면 계약하지 않아도 당첨자로 남아 다음 청약이 제한돼요. 참석하지 않으면 불이익이 없어요.',
      unknown:
        '규제지역이라면 동·호수를 배정받는 것만으로 당첨자로 남아요. 가기 전에 공고문을 확인하세요.',
      none: '이 공급은 동·호수를 배정받아도 당첨 기록이 남지 않아요.',
    },
  },
  en: {
    label: "Reserves' draw",
    entryBy: 'be inside by {{when}}',
    sometime: '{{day}} (hour not published)',
    cost: {
      restricted:
        'Being allotted a unit counts as winning, even if you do not sign, and restricts later applications. Staying away costs nothing.',
      unknown:
        'In a regulated area, being allotted a unit counts as winning, even unsigned. Check the announcement before you go.',
      none: 'In this kind of offer, being allotted a unit is not recorded as a win.',
    },
  },
};

export const conflict = {
  ko: {
    title: '{{name}} 당첨이 이 청약에 영향을 줘요',
    barred: '재당첨 제한에 걸려, 당첨되더라도 부적격 처리되고 한동안 청약할 수 없게 돼요.',
    mayBar: '재당첨 제한에 걸릴 수 있어요. 두 공고문을 확인하세요.',
    noFirstPriority: '당첨일부터 5년간 규제지역 1순위로 신청할 수 없어요.',
    owner: '공고일 전에 계약해 유주택 세대가 되었으므로 신청할 수 없어요.',
    account: '이미 당첨된 통장으로 다시 당첨되면 나중 당첨은 무효예요.',
  },
  en: {
    title: 'Your win at {{name}} affects this one',
    barred: 'You are barred from winning it. A win would be cancelled, and bring a ban.',
    mayBar: 'You may be barred from winning it: check both announcements.',
    noFirstPriority: 'You cannot apply in 1st priority in a regulated area for 5 years.',
    owner: 'You signed before its notice date, so your household owns a home and cannot apply.',
    account: 'A later win on the same subscription account is void.',
  },
};

export const papers = {
  ko: {
    usual: {
      id: '신분증',
      seal: '인감도장과 인감증명서 (본인이 가면 본인서명사실확인서도 돼요)',
      household: '주민등록표 등본 (전체 포함)',
      abstract: '주민등록표 초본 (전체 포함)',
      family: '가족관계증명서 (상세)',
      marriage: '혼인관계증명서 (상세)',
      travel: '출입국에 관한 사실증명',
    },
  },
  en: {
    usual: {
      id: 'ID card',
      seal: 'Seal and 인감증명서 (or, in person, 본인서명사실확인서)',
      household: '주민등록표 등본, with everything shown',
      abstract: '주민등록표 초본, with everything shown',
      family: '가족관계증명서 (상세)',
      marriage: '혼인관계증명서 (상세)',
      travel: '출입국에 관한 사실증명',
    },
  },
};
