// The price benefit's part of `details`.
export default {
  ko: {
    title: '시세 비교 · 추정',
    size: '전용 {{area}}㎡ 기준',
    below: '주변보다 {{amount}} 낮아요',
    above: '주변보다 {{amount}} 높아요',
    level: '주변 시세와 비슷해요',
    line: {
      below: '주변보다 약 {{amount}} 낮음 · 추정',
      above: '주변보다 약 {{amount}} 높음 · 추정',
      level: '주변 시세와 비슷 · 추정',
    },
    newer: {
      below: '{{years}}년 이내 단지보다는 {{amount}} 낮아요',
      above: '{{years}}년 이내 단지보다는 {{amount}} 높아요',
      level: '{{years}}년 이내 단지와는 비슷해요',
      tooFew:
        '주변에 {{years}}년 이내 단지의 거래가 적어요. 오래된 단지와 비교하면 새 집은 비싸 보일 수 있어요.',
    },
    fund: '신혼희망타운은 분양가가 기준 금액을 넘으면 전용 대출을 꼭 받아야 하고, 그때는 차익의 10–50%를 기금과 나눠요.',
    chart: {
      sale: '분양가 {{amount}}',
      median: '중간값 {{amount}}',
      range: '실거래가 {{least}}부터 {{most}}까지',
      pale: '옅은 점은 10년 넘은 단지',
    },
    deals: {
      complex: '같은 단지({{name}}) {{count}}건',
      dong: '같은 동네({{name}}) {{count}}건',
      district: '{{name}} 전체 {{count}}건',
    },
    built: '{{years}}년 준공',
    sale: '분양가',
    median: '실거래가 중간값',
    nearest: '비교한 거래 보기',
    someOf: '{{all}}건 가운데 {{listed}}건만 보여 드려요. 중간값은 전체로 계산했어요.',
    floor: '{{floor}}층',
    presale: '분양·입주권',
    none: {
      tooFew: '거래 자료 부족',
      unread: '시세를 아직 못 불러왔어요',
      ended: '시세 비교 없음',
      noPrice: '분양가는 공고문 확인',
      noDistrict: '시세 비교 없음',
      landLease: '토지임대부 · 시세 비교 안 함',
      sharedGain: '이익공유형 · 시세 비교 안 함',
      sharing: '나눔형 · 시세 비교 안 함',
      partEquity: '지분적립형 · 시세 비교 안 함',
      unknown: '시세 비교 없음',
    },
    why: {
      tooFew: '최근 12개월 동안 비슷한 면적의 거래가 {{least}}건은 있어야 비교할 수 있어요.',
      unread: '국토교통부 실거래가를 받아 오는 대로 보여 드릴게요. 거래가 없다는 뜻은 아니에요.',
      ended: '시세 비교는 진행 중인 공고에만 해 드려요.',
      noPrice: '면적별 분양가를 알 수 없어서 비교하지 못했어요.',
      noDistrict: '공고의 주소로는 어느 시·군·구인지 알 수 없어서 비교하지 못했어요.',
      landLease:
        '건물만 사는 값이고 토지 임대료는 매달 따로 내요. 되팔 때도 제한이 있어서 주변 시세와 견줄 수 없어요.',
      sharedGain:
        '되팔 때는 공공에만 팔 수 있고 손익도 나눠요. 주변 시세와의 차이가 내 차익이 되지 않아요.',
      sharing:
        '건물만 사거나, 되팔 때 손익을 공공과 나누는 방식이에요. 주변 시세와의 차이가 내 차익이 되지 않아요.',
      partEquity:
        '지분 일부만 먼저 사고 나머지는 이자와 함께 오래 나눠 내요. 차익도 지분만큼 나눠서 주변 시세와 견줄 수 없어요.',
      unknown: '분양 조건은 공고문에서 확인하세요.',
    },
  },
  en: {
    title: 'Price benefit · estimate',
    size: 'For {{area}} m²',
    below: '{{amount}} below nearby deals',
    above: '{{amount}} above nearby deals',
    level: 'Level with nearby deals',
    line: {
      below: 'About {{amount}} below nearby · estimate',
      above: 'About {{amount}} above nearby · estimate',
      level: 'Level with nearby · estimate',
    },
    newer: {
      below: '{{amount}} below homes up to {{years}} years old',
      above: '{{amount}} above homes up to {{years}} years old',
      level: 'Level with homes up to {{years}} years old',
      tooFew:
        'Too few deals nearby were of homes up to {{years}} years old. Beside old homes, a new one can look dear.',
    },
    fund: 'In a 신혼희망타운 over a set price, its own loan is compulsory, and the fund then takes 10–50% of the gain.',
    chart: {
      sale: 'Sale price {{amount}}',
      median: 'Median {{amount}}',
      range: 'deals from {{least}} to {{most}}',
      pale: 'Pale dots are over 10 years old',
    },
    deals: {
      complex: '{{count}} deals in this complex ({{name}})',
      dong: '{{count}} deals in this neighbourhood ({{name}})',
      district: '{{count}} deals across {{name}}',
      district_one: '1 deal across {{name}}',
    },
    built: 'built {{years}}',
    sale: 'Sale price',
    median: 'Median of deals',
    nearest: 'Show the nearest deals',
    someOf: '{{listed}} of the {{all}} deals are shown. The median is of all of them.',
    floor: 'floor {{floor}}',
    presale: 'presale right',
    none: {
      tooFew: 'Not enough data',
      unread: 'Prices could not be read yet',
      ended: 'No estimate',
      noPrice: 'No price to compare',
      noDistrict: 'No estimate',
      landLease: 'No estimate: land lease',
      sharedGain: 'No estimate: shared gain',
      sharing: 'No estimate: shared with the public',
      partEquity: 'No estimate: part equity',
      unknown: 'No estimate',
    },
    why: {
      tooFew: 'An estimate needs at least {{least}} deals of a similar size in the last 12 months.',
      unread:
        "It will appear once the land ministry's deals have been read. This does not mean that there are none.",
      ended: 'An estimate is made only while an offer is running.',
      noPrice: 'No source gives the sale price for this size.',
      noDistrict: "The notice's address does not say which district it is in.",
      landLease:
        'In a 토지임대부 sale the price buys only the building. Land rent is extra and resale is restricted, so nearby deals are no guide.',
      sharedGain:
        'An 이익공유형 home can be sold only to the public seller, who shares the gain or loss, so a gap to nearby deals is not yours to keep.',
      sharing:
        'A 나눔형 sale is of the building only, or shares the gain with the public seller, so a gap to nearby deals is not yours to keep.',
      partEquity:
        'In a 지분적립형 sale you buy a part first and the rest over many years, with interest. The gain is split, so nearby deals are no guide.',
      unknown: "See the announcement for this sale's terms.",
    },
  },
};
