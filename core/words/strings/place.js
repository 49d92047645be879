const IN_ENGLISH = {
  서울: 'Seoul',
  경기: 'Gyeonggi',
  인천: 'Incheon',
  부산: 'Busan',
  대구: 'Daegu',
  광주: 'Gwangju',
  대전: 'Daejeon',
  울산: 'Ulsan',
  세종: 'Sejong',
  강원: 'Gangwon',
  충북: 'Chungbuk',
  충남: 'Chungnam',
  전북: 'Jeonbuk',
  전남: 'Jeonnam',
  경북: 'Gyeongbuk',
  경남: 'Gyeongnam',
  제주: 'Jeju',
  전국: 'Nationwide',
};

export default {
  ko: Object.fromEntries(Object.keys(IN_ENGLISH).map((region) => [region, region])),
  en: IN_ENGLISH,
};
