export default {
  ko: { deposit: '보증금 {{amount}}부터', monthly: '월 {{amount}}부터' },
  en: { deposit: 'Deposit from {{amount}}', monthly: 'rent from {{amount}}' },
};
