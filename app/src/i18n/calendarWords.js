// Dates and durations are written by the hundred, so they are plain functions and not templates.
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const englishDay = (month, date, weekday) => `${weekday} ${date} ${MONTHS[month - 1].slice(0, 3)}`;

export const CALENDAR_WORDS = {
  ko: {
    weekdays: ['일', '월', '화', '수', '목', '금', '토'],
    month: (year, month) => `${year}년 ${month}월`,
    day: (month, date, weekday) => `${month}월 ${date}일(${weekday})`,
    // The date stands as a word of its own, so that voice control finds it by what it shows.
    spokenDay: (month, date, weekday) => `${month}월 ${date} 일 ${weekday}요일`,
    shortDay: (month, date, weekday) => `${month}.${date}(${weekday})`,
    withYear: (year, day) => `${year}년 ${day}`,
    shortWithYear: (year, day) => `${year}.${day}`,
    complexes: (count) => `${count}개 단지`,
    days: (count) => `${count}일`,
    hours: (count) => `${count}시간`,
    minutes: (count) => `${count}분`,
  },
  en: {
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    month: (year, month) => `${MONTHS[month - 1]} ${year}`,
    day: englishDay,
    spokenDay: englishDay,
    shortDay: (month, date) => `${date} ${MONTHS[month - 1].slice(0, 3)}`,
    withYear: (year, day) => `${day} ${year}`,
    shortWithYear: (year, day) => `${day} ${year}`,
    complexes: (count) => (count === 1 ? '1 complex' : `${count} complexes`),
    days: (count) => (count === 1 ? '1 day' : `${count} days`),
    hours: (count) => `${count} h`,
    minutes: (count) => `${count} m`,
  },
};
