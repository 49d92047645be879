// Invented notices as the rows of LH's and 마이홈's replies.
import { compactDay, supplyArea } from './wire.js';

const MANWON = 10_000;
const MONTHLY_RENT_PER_M2 = 5500;

const LH_CODES = {
  lhSale: ['05', '05', '050'],
  lhNewlywed: ['39', '39', '390'],
  happy: ['06', '10', '063'],
  national: ['06', '07', '062'],
};
const SPECIAL_GROUPS = ['신혼부부특별', '생애최초특별', '다자녀특별(85㎡이하)', '신생아특별'];

const dotted = (day) => day?.replaceAll('-', '.') ?? '';
const monthlyRent = (area) => Math.round(area) * MONTHLY_RENT_PER_M2;
const windowText = ([from, to], hours) =>
  hours ? `${dotted(from)} ${hours[0]} ~ ${dotted(to)} ${hours[1]}` : '~';

function saleBlocks({ name, address, phone, moveInMonth, homes, hours, days }) {
  const groupRow = (group, range) => ({
    HS_SBSC_ACP_TRG_CD_NM: group,
    RMK: '인터넷접수',
    ACP_DTTM: windowText(range, hours),
    PZWR_ANC_DT: compactDay(days.winners[0]),
    PZWR_PPR_SBM_ST_DT: compactDay(days.documents[0]),
    PZWR_PPR_SBM_ED_DT: compactDay(days.documents[1]),
    CTRT_ST_DT: compactDay(days.contract[0]),
    CTRT_ED_DT: compactDay(days.contract[1]),
  });
  const groups = days.special
    ? [...SPECIAL_GROUPS.map((group) => [group, days.special]), ['일반공급', days.apply]]
    : ['예비신혼부부', '신혼부부', '한부모가족'].map((group) => [group, days.apply]);
  return {
    detail: {
      dsSbd: [{ BZDT_NM: name, LCT_ARA_ADR: address, MVIN_XPC_YM: dotted(moveInMonth) }],
      dsCtrtPlc: [{ SIL_OFC_TLNO: phone }],
      dsSplScdl: days.apply ? groups.map(([group, range]) => groupRow(group, range)) : [],
    },
    supply: {
      dsList01: homes.map(([area, units, price]) => ({
        BZDT_NM: name,
        HTY_NM: `${area.toFixed(4)}A`,
        RSDN_DDO_AR: String(area),
        SPL_AR: supplyArea(area),
        SIL_HSH_CNT: String(units),
        SIL_AMT: String(price * MANWON),
      })),
    },
  };
}

function rentalBlocks({ name, address, phone, moveInMonth, homes, hours, days }) {
  const row = {
    SBSC_ACP_ST_DT: dotted(days.apply[0]),
    SBSC_ACP_CLSG_DT: dotted(days.apply[1]),
    ACP_DTTM: windowText(days.apply, hours),
    PPR_SBM_OPE_ANC_DT: dotted(days.shortlist[0]),
    PPR_ACP_ST_DT: dotted(days.documents[0]),
    PPR_ACP_CLSG_DT: dotted(days.documents[1]),
    PZWR_ANC_DT: dotted(days.winners[0]),
    CTRT_ST_DT: dotted(days.contract?.[0]),
    CTRT_ED_DT: dotted(days.contract?.[1]),
  };
  return {
    detail: {
      dsSbd: [{ LCC_NT_NM: name, LGDN_ADR: address, MVIN_XPC_YM: dotted(moveInMonth) }],
      dsCtrtPlc: [{ SIL_OFC_TLNO: phone }],
      dsSplScdl: [row],
    },
    supply: {
      dsList01: homes.map(([area, units, deposit, group]) => ({
        SBD_LGO_NM: name,
        HTY_NNA: `${Math.floor(area)}A${group ? `(${group})` : ''}`,
        DDO_AR: String(area),
        SPL_AR: supplyArea(area),
        NOW_HSH_CNT: String(units),
        LS_GMY: String(deposit * MANWON),
        RFE: String(monthlyRent(area)),
      })),
    },
  };
}

/** `{listRow, detail, supply}` for each LH notice. */
export const lhNotices = (notices) =>
  notices
    .filter(({ feed }) => feed.startsWith('lh'))
    .map((notice) => {
      const [UPP_AIS_TP_CD, AIS_TP_CD, SPL_INF_TP_CD] = LH_CODES[notice.programme ?? notice.feed];
      const listRow = {
        PAN_ID: notice.key,
        PAN_NM: notice.name,
        PAN_SS: '공고중',
        PAN_NT_ST_DT: dotted(notice.noticeDate),
        CNP_CD_NM: notice.place.split(' ')[0],
        DTL_URL: notice.link,
        UPP_AIS_TP_CD,
        AIS_TP_CD,
        SPL_INF_TP_CD,
      };
      return { listRow, ...(notice.programme ? rentalBlocks(notice) : saleBlocks(notice)) };
    });

export const myhomeRentalRows = (notices) =>
  notices
    .filter(({ feed }) => feed === 'myhomeRental')
    .map(
      ({
        key,
        name,
        place,
        address,
        link,
        phone,
        noticeDate,
        days,
        homes: [[area, units, deposit]],
      }) => ({
        pblancId: key,
        houseSn: 1,
        sttusNm: '일반공고',
        pblancNm: name,
        suplyInsttNm: '예시개발공사',
        suplyTyNm: '국민임대',
        url: link,
        refrnc: `콜센터 : ${phone}`,
        brtcNm: place.split(' ')[0],
        fullAdres: address,
        sumSuplyCo: units,
        rentGtn: deposit * MANWON,
        mtRntchrg: monthlyRent(area),
        rcritPblancDe: compactDay(noticeDate),
        beginDe: compactDay(days.apply[0]),
        endDe: compactDay(days.apply[1]),
        przwnerPresnatnDe: compactDay(days.winners[0]),
      }),
    );
