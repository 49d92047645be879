// Invented rows in the feeds' own shapes. They are dated around NOW.

export const NOW = Date.parse('2030-03-04T12:00:00+09:00');

export const apartmentRow = (number, fields) => ({
  HOUSE_MANAGE_NO: number,
  PBLANC_NO: number,
  HOUSE_NM: `지어낸 아파트 ${number}`,
  HOUSE_SECD: '01',
  HOUSE_DTL_SECD: '01',
  RENT_SECD: '0',
  SUBSCRPT_AREA_CODE_NM: '서울',
  HSSPLY_ADRES: '서울특별시 마포구 아현동 9999',
  TOT_SUPLY_HSHLDCO: 100,
  BSNS_MBY_NM: '지어낸건설(주)',
  PBLANC_URL: `https://www.applyhome.co.kr/ai/aia/detail.do?houseManageNo=${number}`,
  RCRIT_PBLANC_DE: '2030-03-01',
  RCEPT_BGNDE: '2030-03-11',
  RCEPT_ENDDE: '2030-03-13',
  SPSPLY_RCEPT_BGNDE: '2030-03-11',
  SPSPLY_RCEPT_ENDDE: '2030-03-11',
  GNRL_RNK1_CRSPAREA_RCPTDE: '2030-03-12',
  GNRL_RNK1_CRSPAREA_ENDDE: '2030-03-12',
  GNRL_RNK2_CRSPAREA_RCPTDE: '2030-03-13',
  GNRL_RNK2_CRSPAREA_ENDDE: '2030-03-13',
  PRZWNER_PRESNATN_DE: '2030-03-20',
  CNTRCT_CNCLS_BGNDE: '2030-04-01',
  CNTRCT_CNCLS_ENDDE: '2030-04-03',
  SPECLT_RDN_EARTH_AT: 'N',
  MDAT_TRGET_AREA_SECD: 'N',
  PARCPRC_ULS_AT: 'N',
  ...fields,
});

export const unitTypeRow = (number, fields) => ({
  HOUSE_MANAGE_NO: number,
  MODEL_NO: '01',
  HOUSE_TY: '084.9000 ',
  SUPLY_AR: '110.2',
  SUPLY_HSHLDCO: 60,
  SPSPLY_HSHLDCO: 40,
  NWWDS_HSHLDCO: 30,
  INSTT_RECOMEND_HSHLDCO: 10,
  ...fields,
});

/** A notice of the four kinds without ranks. `spell` writes its dates. */
export const offerRow = (number, fields, spell = (day) => day) => ({
  HOUSE_MANAGE_NO: number,
  HOUSE_NM: `지어낸 잔여세대 ${number}`,
  SUBSCRPT_AREA_CODE_NM: '부산',
  HSSPLY_ADRES: '부산광역시 해운대구 우동 9999',
  RCRIT_PBLANC_DE: spell('2030-03-01'),
  SUBSCRPT_RCEPT_BGNDE: spell('2030-03-05'),
  SUBSCRPT_RCEPT_ENDDE: spell('2030-03-05'),
  PRZWNER_PRESNATN_DE: spell('2030-03-08'),
  ...fields,
});

export const lhNotice = (id, { list, schedule, detail, supply = {} } = {}) => ({
  listRow: {
    PAN_ID: id,
    PAN_NM: `지어낸 ${id}단지 국민임대 입주자 모집`,
    PAN_SS: '공고중',
    CNP_CD_NM: '경기도',
    PAN_NT_ST_DT: '2030.02.25',
    CLSG_DT: '2030.03.13',
    UPP_AIS_TP_CD: '06',
    AIS_TP_CD: '07',
    SPL_INF_TP_CD: '062',
    CCR_CNNT_SYS_DS_CD: '03',
    DTL_URL: `https://apply.lh.or.kr/notice.do?panId=${id}`,
    ...list,
  },
  detail: {
    dsSplScdl: [
      {
        SBSC_ACP_ST_DT: '2030.03.11',
        SBSC_ACP_CLSG_DT: '2030.03.13',
        ACP_DTTM: '2030.03.11 10:00 ~ 2030.03.13 16:00',
        PZWR_ANC_DT: '2030.03.20',
        ...schedule,
      },
    ],
    ...detail,
  },
  supply,
});

export const myhomeRow = (id, fields) => ({
  pblancId: id,
  houseSn: 1,
  sttusNm: '일반공고',
  pblancNm: `지어낸 ${id}번 임대 모집`,
  suplyInsttNm: '지어낸개발공사',
  suplyTyNm: '국민임대',
  beforePblancId: '',
  url: 'https://example.com/notice',
  brtcNm: '경기도',
  signguNm: '안성시',
  fullAdres: '',
  sumSuplyCo: 50,
  rcritPblancDe: '20300225',
  beginDe: '20300311',
  endDe: '20300313',
  przwnerPresnatnDe: '20300320',
  ...fields,
});
